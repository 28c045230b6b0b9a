import { useEffect, useState } from 'react';

/**
 * Gives the `Component` of a module once `load`, an `import()`, has brought it. In a browser that is
 * a request: if it fails, this gives `loadAgain`.
 */
export default function useLoaded(load) {
  const [state, setState] = useState({});
  useEffect(
    function loadAgain() {
      load().then(
        (module) => setState({ Component: module.default }),
        () => setState({ loadAgain }),
      );
    },
    [load],
  );
  return state;
}
