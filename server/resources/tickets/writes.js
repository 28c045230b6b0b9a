import { form, instant, oneOf, required } from '../../../rules/fields.js';
import { noteForm } from '../../../rules/notes.js';
import { ticketForm } from '../../../rules/tickets.js';
import { found, Refusal } from '../../http/refusal.js';
import { namePhotos } from '../photos/named.js';
import { herProperties, wasOnceHerProperty } from '../properties/queries.js';
import { insertNew, newRecordFields } from '../records/adding.js';
import { tapTime } from '../writes/tapTime.js';
import {
  addEvent,
  herTicket,
  herTickets,
  requireMaintenance,
  ticketIn,
  ticketShape,
  withTimeline,
} from './queries.js';

const lockedTicket = (context) => ticketIn(herTickets(context).forUpdate(), context.params.id);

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
      found(isHers ?? (await wasOnceHerProperty(context, fields.propertyId)));
      const createdAt = tapTime(at, undefined, now);
      await insertNew(db, 'tickets', {
        ...fields,
        companyId,
        openedBy: userId,
        status: 'open',
        createdAt,
        updatedAt: now,
      });
      await namePhotos(db, 'ticket', fields.id, photoIds);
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
    async apply(context) {
      const { id, text, at } = context.body;
      const ticket = await lockedTicket(context);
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
    summary: 'Mark a ticket done',
    body: form({ status: required(oneOf(['done'])), at: instant() }),
    reply: ticketShape,
    async apply(context) {
      const ticket = await lockedTicket(context);
      if (ticket.status === 'closed') throw new Refusal('ticket_closed');
      if (ticket.status === 'done') return withTimeline(context.db, ticket);
      return addEvent(context, ticket, {
        status: 'done',
        at: tapTime(context.body.at, ticket.createdAt, context.now),
      });
    },
  },
];
