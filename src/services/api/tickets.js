export const openTicket = (body) => ({ method: 'POST', path: '/tickets', body });

export const commentOnTicket = ({ ticketId, ...body }) => ({
  method: 'POST',
  path: `/tickets/${ticketId}/comments`,
  body,
});

export const markTicketDone = ({ ticketId, updatedAt, at }) => ({
  method: 'PATCH',
  path: `/tickets/${ticketId}`,
  body: { status: 'done', updatedAt, at },
});
