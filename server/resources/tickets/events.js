import { randomUUID } from 'node:crypto';
import { dayOf } from '../../../rules/days.js';
import { shaped } from '../../http/shapes.js';
import { sendMessage } from '../../sync/journal.js';
import { tellOffice } from '../../sync/officeEvents.js';
import { insertRow, updateRows } from '../../sync/rows.js';
import { nextVersion } from '../../time.js';
import { companyRecord } from '../lists.js';
import { TICKETS, ticketShape } from './queries.js';

const EVENTS = { open: 'ticket_opened', done: 'ticket_done' };

/** With her comment, and not the whole timeline, whose copies would grow with its square. */
function tellOfficeOf(context, ticket, { status, text }) {
  const { timeline, comments, ...rest } = shaped(ticketShape, ticket);
  return tellOffice(context, EVENTS[status] ?? 'ticket_commented', { ...rest, text });
}

/**
 * Adds a comment or a status to a ticket's timeline, and gives the ticket. The office has no
 * `userId`.
 */
export async function addEvent(context, ticket, event) {
  const { companyId, userId, timeZone, now } = context;
  await insertRow(context, 'ticket_events', {
    id: randomUUID(),
    ...event,
    companyId,
    ticketId: ticket.id,
    authorId: userId,
  });
  const updatedAt = nextVersion(ticket, now);
  const changes = {
    status: event.status ?? ticket.status,
    officeStatusAt: event.status && !userId ? updatedAt : ticket.officeStatusAt,
    updatedAt,
  };
  await updateRows(context, 'tickets', ticket.id, changes);
  sendMessage(context, 'tickets', ticket.id, {
    kind: event.status ? 'ticket_changed' : 'ticket_comment',
    title: ticket.title,
    day: dayOf(now, timeZone),
  });
  const changed = { ...ticket, ...(await companyRecord(context, TICKETS, ticket.id)) };
  if (userId) await tellOfficeOf(context, changed, event);
  return changed;
}
