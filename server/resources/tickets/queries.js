import { sql } from 'kysely';
import { PRIORITIES, TICKET_STATUSES, UNFINISHED } from '../../../rules/tickets.js';
import { groupedBy } from '../../db/queries.js';
import { found, Refusal } from '../../http/refusal.js';
import { choice, instant, list, maybe, record, string } from '../../http/shapes.js';
import { workerName } from '../memberships/queries.js';
import { herTicketIds } from '../sight.js';

const eventShape = record({
  id: string,
  authorId: maybe(string),
  authorName: maybe(string),
  status: maybe(choice(TICKET_STATUSES)),
  text: maybe(string),
  at: instant,
});

export const ticketShape = record({
  id: string,
  companyId: string,
  propertyId: string,
  propertyName: string,
  openedBy: string,
  title: string,
  description: string,
  priority: choice(PRIORITIES),
  status: choice(TICKET_STATUSES),
  createdAt: instant,
  updatedAt: instant,
  comments: list(record({ authorId: maybe(string), text: string, at: instant })),
  timeline: list(eventShape),
});

export function requireMaintenance({ maintenanceEnabled }) {
  if (!maintenanceEnabled) throw new Refusal('feature_disabled');
}

export const ticketsOf = ({ db, companyId }) =>
  db.selectFrom('tickets').where('tickets.companyId', '=', companyId);

/** Leaves out what was finished before `from`. */
export const unfinishedSince = (tickets, from) =>
  tickets.where((it) => it.or([it('status', 'in', UNFINISHED), it('updatedAt', '>=', from)]));

/** Those that she opened, and those where she has work. */
export function herTickets(context, from) {
  requireMaintenance(context);
  const hers = context.db.selectFrom('tickets').where('tickets.id', 'in', herTicketIds(context));
  return from ? unfinishedSince(hers, from) : hers;
}

export const whole = (tickets) =>
  tickets
    .selectAll()
    .select(
      sql`(select name from properties where properties.id = "propertyId")`.as('propertyName'),
    );

export const ticketIn = async (tickets, id) =>
  found(await whole(tickets).where('tickets.id', '=', id).executeTakeFirst());

export const herTicket = async (context, id) => ticketIn(herTickets(context), id);

/** The office and several workers write to one ticket, so it has a lock of its own. */
export const ticketLock = (companyId, id) => `ticket:${companyId}:${id}`;

const withEvents = (ticket, timeline) => ({
  ...ticket,
  timeline,
  comments: timeline.filter(({ text }) => text),
});

export async function withTimelines(db, tickets) {
  const events = db
    .selectFrom('ticket_events')
    .selectAll()
    .select(workerName('ticket_events', 'authorId').as('authorName'))
    .orderBy('position');
  const ids = tickets.map(({ id }) => id);
  const eventsOf = await groupedBy(events, 'ticketId', ids);
  return tickets.map((ticket) => withEvents(ticket, eventsOf(ticket.id)));
}

export const withTimeline = async (db, ticket) => (await withTimelines(db, [ticket]))[0];

/** A ticket with only the first `eventCount` of its timeline. */
export const withTimelineUpTo = async (db, ticket, eventCount) =>
  withEvents(ticket, (await withTimeline(db, ticket)).timeline.slice(0, eventCount));

export const ticketsFeed = {
  table: 'tickets',
  shape: ticketShape,
  queries: (context, { yearFrom }) =>
    context.maintenanceEnabled ? [whole(herTickets(context, yearFrom))] : [],
  present: ({ db }, rows) => withTimelines(db, rows),
};
