import { form, instant, oneOf, required } from '../../../rules/fields.js';
import { noteForm } from '../../../rules/notes.js';
import { ticketForm } from '../../../rules/tickets.js';
import { found, Refusal } from '../../http/refusal.js';
import { shaped } from '../../http/shapes.js';
import { canSee } from '../../sync/collections.js';
import { insertRow } from '../../sync/rows.js';
import { tapTime } from '../../time.js';
import { hadJobAt } from '../jobs/assignments.js';
import { workerRecord } from '../lists.js';
import { namePhotos } from '../proof/named.js';
import { newRecordFields } from '../records/adding.js';
import { addEvent } from './events.js';
import { requireMaintenance, TICKETS, ticketShape, withTimelineUpTo } from './queries.js';

function withoutTimeline(ticket) {
  if (!ticket?.timeline) return ticket;
  const { timeline, comments, ...rest } = ticket;
  return { ...rest, eventCount: timeline.length };
}

const withTimeline = async (db, ticket) =>
  ticket?.eventCount
    ? shaped(ticketShape, await withTimelineUpTo(db, ticket, ticket.eventCount))
    : ticket;

/** A timeline only grows, so an outcome keeps its length and not another copy of it. */
const kept = {
  shrink: (reply) =>
    reply.ticket ? { ...reply, ticket: withoutTimeline(reply.ticket) } : withoutTimeline(reply),
  restore: async (db, reply) =>
    reply.ticket
      ? { ...reply, ticket: await withTimeline(db, reply.ticket) }
      : withTimeline(db, reply),
};

export const writes = [
  {
    method: 'POST',
    path: '/tickets',
    summary: 'Open a maintenance ticket at one of her properties',
    body: ticketForm.shape(newRecordFields),
    status: 201,
    reply: ticketShape,
    async apply(context) {
      const { userId, companyId, now } = context;
      const { at, photoIds, ...fields } = context.body;
      requireMaintenance(context);
      const { propertyId } = fields;
      found(
        (await canSee(context, 'properties', propertyId)) || (await hadJobAt(context, propertyId)),
      );
      const createdAt = tapTime(at, undefined, now);
      const ticket = await insertRow(context, 'tickets', {
        ...fields,
        companyId,
        openedBy: userId,
        status: 'open',
        createdAt,
        updatedAt: now,
      });
      await namePhotos(context, 'ticket', fields.id, photoIds);
      return addEvent(context, ticket, { status: 'open', at: createdAt });
    },
  },
  {
    method: 'POST',
    path: '/tickets/:id/comments',
    summary: 'Comment on a ticket',
    body: noteForm.shape(newRecordFields),
    status: 201,
    reply: ticketShape,
    kept,
    async apply(context) {
      const { id, text, at } = context.body;
      const ticket = await workerRecord(context, TICKETS);
      const tappedAt = tapTime(at, ticket.createdAt, context.now);
      return addEvent(context, ticket, { id, text, at: tappedAt });
    },
  },
  {
    method: 'PATCH',
    path: '/tickets/:id',
    summary: 'Mark a ticket done, unless the office has set its status since the version she saw',
    body: form({ status: required(oneOf(['done'])), updatedAt: instant(), at: instant() }),
    reply: ticketShape,
    kept,
    async apply(context) {
      const ticket = await workerRecord(context, TICKETS);
      if (ticket.status === 'closed') throw new Refusal('ticket_closed');
      if (ticket.status === 'done') return ticket;
      const { updatedAt } = context.body;
      if (updatedAt && ticket.officeStatusAt && updatedAt < ticket.officeStatusAt)
        throw new Refusal('ticket_changed', { ticket: shaped(ticketShape, ticket) });
      return addEvent(context, ticket, {
        status: 'done',
        at: tapTime(context.body.at, ticket.createdAt, context.now),
      });
    },
  },
];
