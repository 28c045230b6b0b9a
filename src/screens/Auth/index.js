import { loadedOnUse } from '../../helpers/loadedOnUse';

// Most starts show neither.
export const CannotStartScreen = loadedOnUse(() => require('./CannotStartScreen'));
export const SignInScreen = loadedOnUse(() => require('./SignInScreen'));
