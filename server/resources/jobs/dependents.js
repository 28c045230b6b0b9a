// A job that enters or leaves a worker's view brings or takes other records with it.
import { windowsAt } from '../../../rules/feed.js';
import { prepared } from '../../db/queries.js';
import { recordAudience, rowFor } from '../../sync/journal.js';
import { grants, herGrants, teamOf } from '../sight.js';
import { unfinishedSince } from '../tickets/queries.js';

const ADDED_TO_JOBS = {
  notes: 'notes',
  supplyLines: 'supply_lines',
  incidents: 'incidents',
  photos: 'photos',
};

const addedTo = (db, table, job) => db.selectFrom(table).select('id').where('jobId', '=', job.id);

const notesBeside = prepared((db, by) =>
  db
    .selectFrom('jobs')
    .innerJoin('notes', 'notes.jobId', 'jobs.id')
    .select('notes.id')
    .where('propertyId', '=', by.propertyId)
    .where('day', '=', by.day)
    .where('assigneeId', '!=', by.userId),
);

const rowsFor = (context, userId, collection, records, more) =>
  records.map(({ id }) => rowFor(context, userId, collection, id, more));

async function addedRows(context, userId, job) {
  const lists = Object.entries(ADDED_TO_JOBS).map(async ([collection, table]) => {
    const records = await addedTo(context.db, table, job)
      .$if(table === 'photos', (photos) =>
        photos.where((it) => it.or([it('parentType', '!=', 'extra'), it('userId', '=', userId)])),
      )
      .execute();
    return rowsFor(context, userId, collection, records);
  });
  return (await Promise.all(lists)).flat();
}

const teamRows = async (context, userId, { propertyId, day }) =>
  rowsFor(context, userId, 'notes', await notesBeside(context.db, { propertyId, day, userId }));

async function ticketRows(context, userId, job) {
  const { db, companyId, now } = context;
  const anotherJob = herGrants({ db, userId, companyId }, 'tickets')
    .select('granting.id')
    .where('granting.propertyId', '=', job.propertyId)
    .where('granting.id', '!=', job.id);
  const there = db
    .selectFrom('tickets')
    .select('id')
    .where('propertyId', '=', job.propertyId)
    .where('openedBy', '!=', userId)
    .where((it) => it.not(it.exists(anotherJob)));
  const tickets = await unfinishedSince(there, windowsAt(now).yearFrom).execute();
  if (tickets.length === 0) return [];
  const photos = await db
    .selectFrom('photos')
    .select('id')
    .where('parentType', '=', 'ticket')
    .where('parentId', 'in', unfinishedSince(there, windowsAt(now).yearFrom))
    .execute();
  const more = { needsMaintenance: true };
  return [
    ...rowsFor(context, userId, 'tickets', tickets, more),
    ...rowsFor(context, userId, 'photos', photos, more),
  ];
}

/** What each grant shows her, and the terms of the job that decide it. */
const SHOWN = [
  { grant: 'holder', by: ['propertyId'], rows: propertyRows },
  // Its day decides whether they are inside the phone's window.
  { grant: 'holder', by: ['day'], rows: addedRows },
  { grant: 'team', by: ['propertyId', 'day'], rows: teamRows },
  { grant: 'tickets', by: ['propertyId'], rows: ticketRows },
];

function propertyRows(context, userId, job) {
  return [rowFor(context, userId, 'properties', job.propertyId)];
}

function flippedRows(context, userId, before, after) {
  return SHOWN.flatMap(({ grant, by, rows }) => {
    const granting = [before, after].filter((job) => grants(job, userId, grant));
    const isKept = granting.length === 2 && by.every((term) => before[term] === after[term]);
    return isKept ? [] : granting.map((job) => rows(context, userId, job));
  });
}

/** Its notes carry its property and day, and its requests for pay follow its day into the window. */
async function movedRows(context, before, after) {
  const { db } = context;
  const [notes, extras, ...teams] = await Promise.all([
    addedTo(db, 'notes', after).execute(),
    addedTo(db, 'extras', after).select('userId').execute(),
    teamOf(db, before),
    teamOf(db, after),
  ]);
  const readers = [after.assigneeId, ...teams.flat()];
  return [
    ...readers.flatMap((userId) => rowsFor(context, userId, 'notes', notes)),
    ...extras.map(({ id, userId }) => rowFor(context, userId, 'extras', id)),
  ];
}

/** Names what a change to a job shows or hides. A new job has no `before`. */
export function recordDependents(context, before, after) {
  const versions = before ? [before, after] : [after];
  const userIds = [...new Set(versions.map(({ assigneeId }) => assigneeId))];
  const isMoved = before && (before.propertyId !== after.propertyId || before.day !== after.day);
  recordAudience(context, {
    jobLock: isMoved || userIds.length > 1 ? { id: after.id } : undefined,
    // Only a move changes what others see at a property, so other changes there need not queue.
    propertyLocks: () => versions.map(({ propertyId: id }) => ({ id, shared: !isMoved })),
    async rows() {
      const lists = userIds.flatMap((userId) => flippedRows(context, userId, before, after));
      if (isMoved) lists.push(movedRows(context, before, after));
      return (await Promise.all(lists)).flat();
    },
  });
}
