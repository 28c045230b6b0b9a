import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { PRIORITIES, TICKET_STATUSES, UNFINISHED } from '../../../rules/tickets.js';
import { groupedBy } from '../../db/queries.js';
import { found, Refusal } from '../../http/refusal.js';
import { choice, instant, list, maybe, record, string } from '../../http/shapes.js';
import { nextVersion } from '../jobs/queries.js';
import { workerName } from '../memberships/queries.js';
import { propertyIdsOfHerJobs } from '../properties/queries.js';
import { insertNew } from '../records/adding.js';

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

/** Those that she opened, and those at her jobs' properties. `from` leaves out what was finished before it. */
export function herTickets(context, { from } = {}) {
  requireMaintenance(context);
  const { db, userId, companyId } = context;
  const ids = (column, ...test) =>
    db
      .selectFrom('tickets')
      .select('id')
      .where(column, ...test);
  const hers = ids('openedBy', '=', userId)
    .where('companyId', '=', companyId)
    .union(ids('propertyId', 'in', propertyIdsOfHerJobs(context)));
  return db
    .selectFrom('tickets')
    .where('tickets.id', 'in', hers)
    .$if(Boolean(from), (tickets) =>
      tickets.where((it) => it.or([it('status', 'in', UNFINISHED), it('updatedAt', '>=', from)])),
    );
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

export async function withTimelines(db, tickets) {
  const events = db
    .selectFrom('ticket_events')
    .select([
      'ticketId',
      'id',
      'authorId',
      'status',
      'text',
      'at',
      workerName('ticket_events', 'authorId').as('authorName'),
    ])
    .orderBy('position');
  const eventsOf = await groupedBy(
    events,
    'ticketId',
    tickets.map(({ id }) => id),
  );
  return tickets.map((ticket) => {
    const timeline = eventsOf(ticket.id).map(({ ticketId, ...event }) => event);
    const comments = timeline
      .filter(({ text }) => text)
      .map(({ authorId, text, at }) => ({ authorId, text, at }));
    return { ...ticket, timeline, comments };
  });
}

/** Adds a comment or a status to a locked ticket's timeline, and gives the ticket. The office has no `userId`. */
export async function addEvent({ db, companyId, userId, now }, ticket, event) {
  await insertNew(db, 'ticket_events', {
    id: randomUUID(),
    ...event,
    companyId,
    ticketId: ticket.id,
    authorId: userId,
  });
  const changes = { status: event.status ?? ticket.status, updatedAt: nextVersion(ticket, now) };
  await db.updateTable('tickets').set(changes).where('id', '=', ticket.id).execute();
  return withTimeline(db, { ...ticket, ...changes });
}

export const withTimeline = async (db, ticket) => (await withTimelines(db, [ticket]))[0];
