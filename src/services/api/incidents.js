export const listIncidents = ({ from, to }) => ({ path: '/incidents', query: { from, to } });

export const addIncident = (body) => ({ method: 'POST', path: '/incidents', body });
