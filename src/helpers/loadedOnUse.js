import { createElement } from 'react';

/** A component whose module, which `load` requires, runs only when it is first drawn. */
export const loadedOnUse = (load) =>
  function LoadedOnUse(props) {
    return createElement(load().default, props);
  };
