// Bugsnag's Expo library runs on phones only.
export const startCrashReports = () => {};
export const identify = () => {};
export const report = () => {};
