import { day, form, id, oneOf, required } from '../../../rules/fields.js';
import { noteForm } from '../../../rules/notes.js';
import { TICKET_STATUSES } from '../../../rules/tickets.js';
import { whereGiven } from '../../db/queries.js';
import { pageFields } from '../../http/lists.js';
import { extended, integer, list } from '../../http/shapes.js';
import { companyRecord, companyRows, listRoute, pageOf } from '../lists.js';
import { photosToCome } from '../proof/named.js';
import { addEvent } from './events.js';
import { requireMaintenance, TICKETS, ticketShape, workerTicket } from './queries.js';

export { writes } from './writes.js';

const filters = { status: oneOf(TICKET_STATUSES), propertyId: id() };

const officeShape = extended(ticketShape, { photosToCome: integer });
const FOR_OFFICE = {
  ...TICKETS,
  select: (rows) => TICKETS.select(rows).select(photosToCome('tickets', 'ticket')),
};

const officeTicket = (context) => companyRecord(context, FOR_OFFICE, context.params.id);

async function addOfficeEvent(context) {
  const ticket = await officeTicket(context);
  if (ticket.status === context.body.status) return ticket;
  return addEvent(context, ticket, { ...context.body, at: context.now });
}

export const lists = [TICKETS];

export const worker = [
  listRoute(TICKETS, {
    summary: 'The tickets that she opened or that are where she has work',
    query: { from: day(), ...filters },
    check: requireMaintenance,
  }),
  {
    method: 'GET',
    path: '/tickets/:id',
    summary: 'One of those tickets',
    reply: ticketShape,
    handle: (context) => workerTicket(context, context.params.id),
  },
];

export const office = [
  {
    method: 'GET',
    path: '/office/tickets',
    summary: 'List tickets, newest first',
    query: form({ ...filters, ...pageFields }),
    reply: list(officeShape),
    handle(context) {
      const { status, propertyId } = context.query;
      const rows = whereGiven(companyRows(context, FOR_OFFICE), { status, propertyId });
      return pageOf(context, FOR_OFFICE, rows);
    },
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
