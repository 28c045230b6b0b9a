import { day, form, id, oneOf, required } from '../../../rules/fields.js';
import { noteForm } from '../../../rules/notes.js';
import { TICKET_STATUSES } from '../../../rules/tickets.js';
import { whereGiven } from '../../db/queries.js';
import { paged, pageFields } from '../../http/lists.js';
import { extended, integer, list } from '../../http/shapes.js';
import { photosToCome } from '../photos/named.js';
import { addEvent } from './events.js';
import {
  herTicket,
  herTickets,
  ticketIn,
  ticketLock,
  ticketShape,
  ticketsOf,
  whole,
  withTimeline,
  withTimelines,
} from './queries.js';

export { writes } from './writes.js';

const filters = { status: oneOf(TICKET_STATUSES), propertyId: id(), ...pageFields };

async function listOf({ db, query }, tickets) {
  const matching = whereGiven(whole(tickets), {
    status: query.status,
    propertyId: query.propertyId,
  });
  return withTimelines(db, await paged(matching.orderBy('createdAt', 'desc').orderBy('id'), query));
}

const officeShape = extended(ticketShape, { photosToCome: integer });
const officeTickets = (context) => ticketsOf(context).select(photosToCome('tickets', 'ticket'));

const officeTicket = async (context) =>
  withTimeline(context.db, await ticketIn(officeTickets(context), context.params.id));

async function addOfficeEvent(context) {
  await context.db.lock(ticketLock(context.companyId, context.params.id));
  const ticket = await ticketIn(officeTickets(context), context.params.id);
  if (ticket.status === context.body.status) return withTimeline(context.db, ticket);
  return addEvent(context, ticket, { ...context.body, at: context.now });
}

export const worker = [
  {
    method: 'GET',
    path: '/tickets',
    summary: 'The tickets that she opened or that are where she has work',
    query: form({ from: day(), ...filters }),
    reply: list(ticketShape),
    handle: (context) => listOf(context, herTickets(context, context.query.from)),
  },
  {
    method: 'GET',
    path: '/tickets/:id',
    summary: 'One of those tickets',
    reply: ticketShape,
    handle: async (context) =>
      withTimeline(context.db, await herTicket(context, context.params.id)),
  },
];

export const office = [
  {
    method: 'GET',
    path: '/office/tickets',
    summary: 'List tickets, newest first',
    query: form(filters),
    reply: list(officeShape),
    handle: (context) => listOf(context, officeTickets(context)),
  },
  {
    method: 'GET',
    path: '/office/tickets/:id',
    summary: 'A ticket with its timeline',
    reply: officeShape,
    handle: officeTicket,
  },
  {
    method: 'PATCH',
    path: '/office/tickets/:id',
    summary: 'Move a ticket on',
    body: form({ status: required(oneOf(TICKET_STATUSES)) }),
    reply: officeShape,
    reread: officeTicket,
    handle: addOfficeEvent,
  },
  {
    method: 'POST',
    path: '/office/tickets/:id/comments',
    summary: 'Comment on a ticket as the office',
    body: noteForm,
    status: 201,
    reply: officeShape,
    reread: officeTicket,
    handle: addOfficeEvent,
  },
];
