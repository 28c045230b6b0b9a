import { useEffect, useState } from 'react';

/** Fetches the code of every screen after sign-in. If that fails, it gives `loadAgain`. */
export default function useCompanyNavigator() {
  const [state, setState] = useState({});
  useEffect(function load() {
    import('./CompanyNavigator').then(
      (module) => setState({ CompanyNavigator: module.default }),
      () => setState({ loadAgain: load }),
    );
  }, []);
  return state;
}
