import { randomUUID } from 'node:crypto';
import { dayOf } from '../../../rules/days.js';
import { windowsAt } from '../../../rules/feed.js';
import { shaped } from '../../http/shapes.js';
import { recordOnTicket } from '../changes/record.js';
import { nextVersion } from '../jobs/queries.js';
import { tellOffice } from '../../sync/officeEvents.js';
import { insertNew } from '../records/adding.js';
import { ticketShape, withTimeline } from './queries.js';

/** A ticket that had left the phones' window comes back with its photos. */
async function recordPhotosIfOld(context, ticket) {
  if (ticket.updatedAt >= windowsAt(context.now).yearFrom) return;
  const photos = await context.db
    .selectFrom('photos')
    .select('id')
    .where('parentType', '=', 'ticket')
    .where('parentId', '=', ticket.id)
    .execute();
  for (const { id } of photos) recordOnTicket(context, ticket, 'photos', id);
}

const EVENTS = { open: 'ticket_opened', done: 'ticket_done' };

/** With her comment, and not the whole timeline, whose copies would grow with its square. */
function tellOfficeOf(context, ticket, { status, text }) {
  const record = { ...shaped(ticketShape, ticket), text };
  return tellOffice(context, EVENTS[status] ?? 'ticket_commented', record);
}

/**
 * Adds a comment or a status to a locked ticket's timeline, and gives the ticket. The office has no
 * `userId`.
 */
export async function addEvent(context, ticket, event) {
  const { db, companyId, userId, timeZone, now } = context;
  await insertNew(db, 'ticket_events', {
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
  await db.updateTable('tickets').set(changes).where('id', '=', ticket.id).execute();
  recordOnTicket(context, ticket, 'tickets', ticket.id, {
    kind: event.status ? 'ticket_changed' : 'ticket_comment',
    title: ticket.title,
    day: dayOf(now, timeZone),
  });
  await recordPhotosIfOld(context, ticket);
  if (userId) await tellOfficeOf(context, { ...ticket, ...changes }, event);
  return withTimeline(db, { ...ticket, ...changes });
}
