import { day, form, id, oneOf, required } from '../../../rules/fields.js';
import { noteForm } from '../../../rules/notes.js';
import { TICKET_STATUSES } from '../../../rules/tickets.js';
import { integer } from '../../http/shapes.js';
import {
  companyRecord,
  forOffice,
  listRoute,
  officeListRoute,
  officeRecordRoute,
  recordRoute,
} from '../lists.js';
import { photosToCome } from '../proof/named.js';
import { addEvent } from './events.js';
import { TICKETS } from './queries.js';

export { writes } from './writes.js';

const filters = { status: oneOf(TICKET_STATUSES), propertyId: id() };

const OFFICE_TICKETS = forOffice(TICKETS, {
  fields: { photosToCome: integer },
  columns: [photosToCome('tickets', 'ticket')],
});

const officeTicket = (context) => companyRecord(context, OFFICE_TICKETS);

async function addOfficeEvent(context) {
  const ticket = await officeTicket(context);
  if (ticket.status === context.body.status) return ticket;
  return addEvent(context, ticket, { ...context.body, at: context.now });
}

export const worker = [
  listRoute(TICKETS, {
    summary: 'The tickets that she opened or that are where she has work',
    query: { from: day(), ...filters },
  }),
  recordRoute(TICKETS, 'One of those tickets'),
];

export const office = [
  officeListRoute(OFFICE_TICKETS, { summary: 'List tickets, newest first', query: filters }),
  officeRecordRoute(OFFICE_TICKETS, 'A ticket with its timeline'),
  {
    method: 'PATCH',
    path: '/office/tickets/:id',
    summary: 'Move a ticket on',
    body: form({ status: required(oneOf(TICKET_STATUSES)) }),
    reply: OFFICE_TICKETS.shape,
    reread: officeTicket,
    handle: addOfficeEvent,
  },
  {
    method: 'POST',
    path: '/office/tickets/:id/comments',
    summary: 'Comment on a ticket as the office',
    body: noteForm,
    status: 201,
    reply: OFFICE_TICKETS.shape,
    reread: officeTicket,
    handle: addOfficeEvent,
  },
];
