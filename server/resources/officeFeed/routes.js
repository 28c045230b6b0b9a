import { setTimeout as sleep } from 'node:timers/promises';
import { form, wholeNumber } from '../../../rules/fields.js';
import { POLL_HOLD_MS } from '../../../rules/protocol.js';
import { findRow } from '../../db/queries.js';
import { Refusal } from '../../http/refusal.js';
import { anything, instant, integer, list, maybe, record, string } from '../../http/shapes.js';
import { workerName } from '../memberships/queries.js';
import { boundsOf, eventsOf, numberAll, numberSome } from './cursors.js';

const EVENTS_A_REPLY = 200;
// Readers look again and again, so that a worker's write has nobody to wake.
const LOOK_EVERY_MS = 200;

const eventShape = record({
  cursor: integer,
  at: instant,
  kind: string,
  userId: string,
  workerName: string,
  jobId: maybe(string),
  jobStart: maybe(instant),
  propertyName: maybe(string),
  record: anything,
  refusal: maybe(record({ step: string, code: string })),
});

async function eventsAfter(db, companyId, cursor) {
  const rows = await eventsOf(db, companyId)
    .leftJoin('jobs', 'jobs.id', 'office_events.jobId')
    .leftJoin('properties', 'properties.id', 'jobs.propertyId')
    .selectAll('office_events')
    .select(['jobs.start as jobStart', 'properties.name as propertyName'])
    .select(workerName('office_events').as('workerName'))
    .where('cursor', '>', cursor)
    .orderBy('cursor')
    .limit(EVENTS_A_REPLY)
    .execute();
  return rows.map((row) => ({
    ...row,
    record: JSON.parse(row.record),
    refusal: JSON.parse(row.refusal),
  }));
}

async function requireHeld(db, companyId, cursor) {
  if (await findRow(db, 'office_events', { companyId, cursor })) return;
  if (cursor !== (await boundsOf(db, companyId)).oldest)
    throw new Refusal('cursor_unknown', { field: 'after' });
}

async function look(database, companyId, cursor, now) {
  await numberSome(database, companyId, now);
  const events = await eventsAfter(database.read, companyId, cursor);
  // Checked last, since events may expire while they are read.
  await requireHeld(database.read, companyId, cursor);
  return events;
}

async function waitForEvents({ database, companyId, now, query, reply }) {
  const deadline = Date.now() + (query.wait == null ? POLL_HOLD_MS : query.wait * 1000);
  let hasEnded = false;
  const end = () => (hasEnded = true);
  // A server that is stopping wakes every name.
  database.wakeUps.on(companyId, end);
  reply.raw.once('close', end);
  try {
    while (!hasEnded) {
      const events = await look(database, companyId, query.after, now);
      if (events.length > 0 || Date.now() >= deadline) return events;
      await sleep(LOOK_EVERY_MS);
    }
    return [];
  } finally {
    database.wakeUps.off(companyId, end);
  }
}

export const office = [
  {
    method: 'GET',
    path: '/office/changes',
    summary: 'Wait for what workers did after a cursor; without one, get the current cursor',
    query: form({ after: wholeNumber(0, 1e15), wait: wholeNumber(0, POLL_HOLD_MS / 1000) }),
    reply: record({ cursor: integer, events: list(eventShape) }),
    unmanaged: true,
    async handle(context) {
      const { database, companyId, now, query } = context;
      if (query.after == null) {
        await numberAll(database, companyId, now);
        return { cursor: (await boundsOf(database.read, companyId)).newest, events: [] };
      }
      const events = await waitForEvents(context);
      return { cursor: events.at(-1)?.cursor ?? query.after, events };
    },
  },
];
