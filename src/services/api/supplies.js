export const listSupplyLines = ({ from, to }) => ({ path: '/supply-lines', query: { from, to } });

export const addSupplyLine = (body) => ({ method: 'POST', path: '/supply-lines', body });
