export { default as CannotStartScreen } from './CannotStartScreen';
export { default as SignInScreen } from './SignInScreen';
