import CompanyNavigator from './CompanyNavigator';

/** On a phone all the code is at hand. The browser's twin fetches this part while she signs in. */
export default function useCompanyNavigator() {
  return { CompanyNavigator };
}
