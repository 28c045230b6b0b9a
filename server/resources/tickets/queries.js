import { PRIORITIES, TICKET_STATUSES } from '../../../rules/tickets.js';
import { groupedBy, lookedUp } from '../../db/queries.js';
import { Refusal } from '../../http/refusal.js';
import { choice, instant, list, maybe, record, string } from '../../http/shapes.js';
import { NEWEST_FIRST } from '../lists.js';
import { workerName } from '../memberships/queries.js';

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

const withEvents = (ticket, timeline) => ({
  ...ticket,
  timeline,
  comments: timeline.filter(({ text }) => text),
});

async function withTimelines({ db }, tickets) {
  const events = db
    .selectFrom('ticket_events')
    .selectAll()
    .select(workerName('ticket_events', 'authorId').as('authorName'))
    .orderBy('position');
  const ids = tickets.map(({ id }) => id);
  const eventsOf = await groupedBy(events, 'ticketId', ids);
  return tickets.map((ticket) => withEvents(ticket, eventsOf(ticket.id)));
}

/** A ticket with only the first `eventCount` of its timeline. */
export async function withTimelineUpTo(db, ticket, eventCount) {
  const [{ timeline }] = await withTimelines({ db }, [ticket]);
  return withEvents(ticket, timeline.slice(0, eventCount));
}

export const TICKETS = {
  collection: 'tickets',
  shape: ticketShape,
  columns: () => [lookedUp('properties', 'name', 'tickets.propertyId').as('propertyName')],
  order: NEWEST_FIRST,
  check: requireMaintenance,
  present: withTimelines,
};
