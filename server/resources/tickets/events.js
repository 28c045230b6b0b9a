import { randomUUID } from 'node:crypto';
import { dayOf } from '../../../rules/days.js';
import { windowsAt } from '../../../rules/feed.js';
import { recordOnTicket } from '../changes/record.js';
import { nextVersion } from '../jobs/queries.js';
import { insertNew } from '../records/adding.js';
import { withTimeline } from './queries.js';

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
  return withTimeline(db, { ...ticket, ...changes });
}
