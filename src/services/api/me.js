export const chooseLocale = (locale) => ({ method: 'PATCH', path: '/me', body: { locale } });
