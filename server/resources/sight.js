// Who sees what. The lists and the change feed's audiences are both built from these grants.
import { JOB_STATUSES } from '../../rules/jobs.js';

/** What a job lets its assignee see, and the statuses in which it does. */
const GRANTS = {
  // The job, its property, and what was added to it.
  holder: JOB_STATUSES,
  // The notes of every job at that property on that day.
  team: ['accepted', 'in_progress', 'completed'],
  // That property's tickets, and their photos.
  tickets: ['pending', 'accepted', 'in_progress', 'completed'],
};

export const grants = (job, userId, grant) =>
  job?.assigneeId === userId && GRANTS[grant].includes(job.status);

/** Put as what is left out, so that SQLite does not walk a whole company's jobs by their status. */
export function withStatus(jobs, column, statuses) {
  const others = JOB_STATUSES.filter((status) => !statuses.includes(status));
  return others.length > 0 ? jobs.where(column, 'not in', others) : jobs;
}

const granting = (db, grant) =>
  withStatus(db.selectFrom('jobs as granting'), 'granting.status', GRANTS[grant]);

export const herGrants = ({ db, userId, companyId }, grant) =>
  granting(db, grant)
    .where('granting.assigneeId', '=', userId)
    .where('granting.companyId', '=', companyId);

async function granted(db, grant, where) {
  const rows = await granting(db, grant)
    .select('assigneeId')
    .distinct()
    .where((it) => it.and(where))
    .execute();
  return rows.map(({ assigneeId }) => assigneeId);
}

/** Asks of each of the crew, since one property can have tens of thousands of jobs. */
async function grantedAt(db, grant, propertyId) {
  const herJobsThere = granting(db, grant)
    .select('granting.id')
    .whereRef('granting.assigneeId', '=', 'memberships.userId')
    .whereRef('granting.companyId', '=', 'memberships.companyId')
    .where('granting.propertyId', '=', propertyId);
  const company = db.selectFrom('properties').select('companyId').where('id', '=', propertyId);
  const rows = await db
    .selectFrom('memberships')
    .select('userId')
    .where('companyId', '=', company)
    .where((it) => it.exists(herJobsThere))
    .execute();
  return rows.map(({ userId }) => userId);
}

const openersOf = async (db, where) =>
  (
    await db
      .selectFrom('tickets')
      .select('openedBy')
      .distinct()
      .where((it) => it.and(where))
      .execute()
  ).map(({ openedBy }) => openedBy);

const herOpenedTickets = ({ db, userId, companyId }) =>
  db.selectFrom('tickets').where('openedBy', '=', userId).where('companyId', '=', companyId);

const together = async (...lists) => [...new Set((await Promise.all(lists)).flat())];

// Each pair below is one rule read both ways: what she sees, and who sees it.

export const herPropertyIds = (context) =>
  herGrants(context, 'holder')
    .select('granting.propertyId')
    .union(herOpenedTickets(context).select('propertyId'));

export const viewersOfProperty = (db, propertyId) =>
  together(grantedAt(db, 'holder', propertyId), openersOf(db, { propertyId }));

/** Besides these, tickets need `maintenanceEnabled`. */
export const herTicketIds = (context) =>
  context.db
    .selectFrom('tickets')
    .select('id')
    .where('propertyId', 'in', herGrants(context, 'tickets').select('granting.propertyId'))
    .union(herOpenedTickets(context).select('id'));

export const viewersOfTicket = (db, { id, propertyId }) =>
  together(grantedAt(db, 'tickets', propertyId), openersOf(db, { id }));

/** `onDays` narrows the granting jobs by their `granting.day`. */
export const herJobIds = (context, onDays) =>
  onDays(herGrants(context, 'holder')).select('granting.id');

export const holdersOfJob = (db, id) => granted(db, 'holder', { id });

export const jobIdsOfHerNotes = (context, onDays) =>
  onDays(herGrants(context, 'team'))
    .innerJoin('jobs as beside', (join) =>
      join
        .onRef('beside.propertyId', '=', 'granting.propertyId')
        .onRef('beside.day', '=', 'granting.day'),
    )
    .select('beside.id')
    .union(herJobIds(context, onDays));

export const teamOf = (db, { propertyId, day }) => granted(db, 'team', { propertyId, day });

export const readersOfNotes = (db, job) => together(holdersOfJob(db, job.id), teamOf(db, job));
