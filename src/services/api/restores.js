export const reportRestore = (body) => ({ method: 'POST', path: '/restore-reports', body });
