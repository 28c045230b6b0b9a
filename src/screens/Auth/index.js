// Each gives a screen and loads it then, since most starts show neither.
export const cannotStart = () => require('./CannotStartScreen').default;
export const signIn = () => require('./SignInScreen').default;
