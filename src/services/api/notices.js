export const markNoticeSeen = ({ id, updatedAt }) => ({
  method: 'POST',
  path: `/notices/${id}/seen`,
  body: { updatedAt },
});
