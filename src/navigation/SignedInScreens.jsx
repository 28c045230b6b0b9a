import CompanyPickerScreen from '../screens/Auth/CompanyPickerScreen';
import CompanyNavigator from './CompanyNavigator';

export default function SignedInScreens({ membership }) {
  // The key throws away every screen of the company that she leaves.
  return membership ? <CompanyNavigator key={membership.id} /> : <CompanyPickerScreen />;
}
