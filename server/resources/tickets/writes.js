import { form, instant, oneOf, required } from '../../../rules/fields.js';
import { noteForm } from '../../../rules/notes.js';
import { ticketForm } from '../../../rules/tickets.js';
import { found, Refusal } from '../../http/refusal.js';
import { shaped } from '../../http/shapes.js';
import { recordFor, restate } from '../../sync/journal.js';
import { hadJobAt } from '../jobs/assignments.js';
import { namePhotos } from '../photos/named.js';
import { herProperties } from '../properties/queries.js';
import { insertNew, newRecordFields } from '../records/adding.js';
import { tapTime } from '../../sync/tapTime.js';
import { addEvent } from './events.js';
import {
  herTicket,
  requireMaintenance,
  ticketLock,
  ticketShape,
  withTimeline,
  withTimelineUpTo,
} from './queries.js';

function shrunk(ticket) {
  if (!ticket?.timeline) return ticket;
  const { timeline, comments, ...rest } = ticket;
  return { ...rest, eventCount: timeline.length };
}

const restored = async (db, ticket) =>
  ticket?.eventCount
    ? shaped(ticketShape, await withTimelineUpTo(db, ticket, ticket.eventCount))
    : ticket;

/** A timeline only grows, so an outcome keeps its length and not another copy of it. */
const kept = {
  shrink: (reply) => (reply.ticket ? { ...reply, ticket: shrunk(reply.ticket) } : shrunk(reply)),
  restore: async (db, reply) =>
    reply.ticket ? { ...reply, ticket: await restored(db, reply.ticket) } : restored(db, reply),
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
      const { db, userId, companyId, now } = context;
      const { at, photoIds, ...fields } = context.body;
      requireMaintenance(context);
      const isHers = await herProperties(context)
        .where('id', '=', fields.propertyId)
        .executeTakeFirst();
      found(isHers ?? (await hadJobAt(context, fields.propertyId)));
      const createdAt = tapTime(at, undefined, now);
      await insertNew(db, 'tickets', {
        ...fields,
        companyId,
        openedBy: userId,
        status: 'open',
        createdAt,
        updatedAt: now,
      });
      await namePhotos(context, 'ticket', fields.id, photoIds);
      // A ticket keeps its property in her view.
      recordFor(context, userId, 'properties', fields.propertyId);
      return addEvent(context, await herTicket(context, fields.id), {
        status: 'open',
        at: createdAt,
      });
    },
  },
  {
    method: 'POST',
    path: '/tickets/:id/comments',
    summary: 'Comment on a ticket',
    body: noteForm.shape(newRecordFields),
    status: 201,
    reply: ticketShape,
    lock: ticketLock,
    kept,
    async apply(context) {
      const { id, text, at } = context.body;
      const ticket = await herTicket(context, context.params.id);
      return addEvent(context, ticket, {
        id,
        text,
        at: tapTime(at, ticket.createdAt, context.now),
      });
    },
  },
  {
    method: 'PATCH',
    path: '/tickets/:id',
    summary: 'Mark a ticket done, unless the office has set its status since the version she saw',
    body: form({ status: required(oneOf(['done'])), updatedAt: instant(), at: instant() }),
    reply: ticketShape,
    lock: ticketLock,
    kept,
    async apply(context) {
      const ticket = await herTicket(context, context.params.id);
      restate(context, 'tickets', ticket.id);
      if (ticket.status === 'closed') throw new Refusal('ticket_closed');
      if (ticket.status === 'done') return withTimeline(context.db, ticket);
      const { updatedAt } = context.body;
      if (updatedAt && ticket.officeStatusAt && updatedAt < ticket.officeStatusAt) {
        const current = shaped(ticketShape, await withTimeline(context.db, ticket));
        throw new Refusal('ticket_changed', { ticket: current });
      }
      return addEvent(context, ticket, {
        status: 'done',
        at: tapTime(context.body.at, ticket.createdAt, context.now),
      });
    },
  },
];
