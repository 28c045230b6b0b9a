export const listExtras = ({ from, to }) => ({ path: '/extras', query: { from, to } });

export const addExtra = (body) => ({ method: 'POST', path: '/extras', body });
