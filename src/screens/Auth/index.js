export { default as CannotStartScreen } from './CannotStartScreen';
export { default as CompanyPickerScreen } from './CompanyPickerScreen';
export { default as SignInScreen } from './SignInScreen';
