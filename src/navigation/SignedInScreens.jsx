import { loadedOnUse } from '../helpers/loadedOnUse';
import CompanyNavigator from './CompanyNavigator';

const CompanyPickerScreen = loadedOnUse(() => require('../screens/Auth/CompanyPickerScreen'));

export default function SignedInScreens({ membership }) {
  // The key throws away every screen of the company that she leaves.
  return membership ? <CompanyNavigator key={membership.id} /> : <CompanyPickerScreen />;
}
