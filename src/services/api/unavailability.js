export const listBlockedDays = ({ from, to }) => ({ path: '/unavailability', query: { from, to } });

export const blockDay = (body) => ({ method: 'POST', path: '/unavailability', body });

export const unblockDay = ({ id, at }) => ({
  method: 'DELETE',
  path: `/unavailability/${id}`,
  body: { at },
});
