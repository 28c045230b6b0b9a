import CompanyNavigator from './CompanyNavigator';

export default function SignedInScreens({ membership }) {
  // The key throws away every screen of the company that she leaves.
  if (membership) return <CompanyNavigator key={membership.id} />;
  const CompanyPickerScreen = require('../screens/Auth/CompanyPickerScreen').default;
  return <CompanyPickerScreen />;
}
