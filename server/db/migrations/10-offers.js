// Offers become records. Earlier ones were not kept, so they are made from what is known of them:
// who had the job, where and until when, and the terms in her notice.
import { sql } from 'kysely';
import { createTable, key, optional, refersTo, text } from '../tables.js';

const addText = (tx, table, name) => tx.schema.alterTable(table).addColumn(name, 'text').execute();
const dropColumn = (tx, table, name) => tx.schema.alterTable(table).dropColumn(name).execute();

/** Adds the offers that `rows` describes by id, job, worker, property and version, on the job's terms. */
const addOffers = (tx, rows) =>
  sql`insert into offers
      (id, "jobId", "userId", "propertyId", "createdAt", address, type, day, start, "end", "payCents")
    select made.*, address, type, day, start, "end", "payCents" from (${rows}) as made
    join jobs on jobs.id = made."jobId"
    join properties on properties.id = made."propertyId"`.execute(tx);

async function offersOfJobs(tx) {
  // The job's own id, which is random, serves as that of the offer that she is asked to answer.
  await sql`update jobs set "offerId" = id`.execute(tx);
  await addOffers(
    tx,
    sql`select id, id as "jobId", "assigneeId", "propertyId", "offeredAt" from jobs`,
  );

  // Each began when the one before it ended. The first release did not keep when that was.
  await addOffers(
    tx,
    sql`select 'past-' || number || '-' || jobs.id, "jobId", "userId", past."propertyId",
        case when began < "offeredAt" then began else "createdAt" end
      from (select *, row_number() over turns as number, lag("endedAt") over turns as began
        from past_assignments window turns as (partition by "jobId" order by "endedAt")) as past
      join jobs on jobs.id = "jobId"`,
  );

  // A change of time, type or pay alone left no past assignment.
  await addOffers(
    tx,
    sql`select 'earlier-' || id, id as "jobId", "assigneeId", "propertyId", began
      from (select *, coalesce((select max("endedAt") from past_assignments where "jobId" = jobs.id),
        "createdAt") as began from jobs) as job
      where began < "offeredAt"`,
  );
}

/** Only a raise changes a pending job without offering it anew. A Decline from before it must not count. */
async function raises(tx) {
  const raised = tx
    .selectFrom('jobs')
    .select(['id', 'offeredAt', 'updatedAt'])
    .where('status', '=', 'pending')
    .whereRef('updatedAt', '>', 'offeredAt');
  for (const { id, offeredAt, updatedAt } of await raised.execute()) {
    const offerId = `${id}_raised`;
    const first = await tx.selectFrom('offers').selectAll().where('id', '=', id).executeTakeFirst();
    await tx
      .insertInto('offers')
      .values({ ...first, id: offerId, createdAt: updatedAt })
      .execute();
    await tx.updateTable('jobs').set({ offerId }).where('id', '=', id).execute();
    const raise = await tx
      .selectFrom('job_history')
      .select('changes')
      .where('jobId', '=', id)
      .where('status', '=', 'repriced')
      .where('at', '>=', offeredAt)
      .orderBy('position')
      .executeTakeFirst();
    const [pay] = JSON.parse(raise?.changes ?? '[]');
    if (pay)
      await tx.updateTable('offers').set({ payCents: pay.from }).where('id', '=', id).execute();
  }
}

async function notices(tx) {
  // A notice now reads as its job stands, so one that she saw before the office's last change goes.
  await sql`delete from notices where "seenAt" is not null and exists (select 1 from job_history
    where job_history."jobId" = notices."jobId" and job_history."userId" is null
    and at > notices."updatedAt")`.execute(tx);
  for (const name of ['offerId', 'status', 'releaseRefusal']) await addText(tx, 'notices', name);
  const rows = await tx
    .selectFrom('notices')
    .innerJoin('jobs', 'jobs.id', 'notices.jobId')
    .select(['notices.id', 'jobId', 'userId', 'before', 'notices.createdAt as noticedAt'])
    .select(['offeredAt', 'jobs.createdAt'])
    .execute();
  for (const { id, jobId, userId, before, noticedAt, offeredAt, createdAt } of rows) {
    const { status, propertyId, type, day, start, end, payCents } = JSON.parse(before);
    // If the job has not been offered anew since the notice began, her yes to these terms still counts.
    const stillCounts = noticedAt > offeredAt || offeredAt === createdAt;
    const offerId = stillCounts ? `${jobId}_known` : `known-${id}`;
    await tx
      .insertInto('offers')
      .values({
        ...{ id: offerId, jobId, userId, propertyId, type, day, start, end, payCents },
        address: tx.selectFrom('properties').select('address').where('id', '=', propertyId),
        createdAt: stillCounts ? offeredAt : createdAt,
      })
      .execute();
    await tx.updateTable('notices').set({ offerId, status }).where('id', '=', id).execute();
  }
  // So does one with no difference to tell: a "raise" from no pay to zero.
  await sql`delete from notices where kind = 'changed' and exists (select 1 from jobs
    join offers on offers.id = jobs.id || '_known'
    where jobs.id = notices."jobId" and offers.id = notices."offerId"
    and coalesce(jobs."payCents", 0) = coalesce(offers."payCents", 0))`.execute(tx);
  for (const name of ['kind', 'before', 'after']) await dropColumn(tx, 'notices', name);
}

/** A photo from before the job was last offered anew belongs to no offer that could still count. */
const photos = (tx) =>
  sql`update photos set "offerId" = "parentId" where "parentType" = 'job' and exists (
    select 1 from jobs where jobs.id = photos."parentId"
    and "assigneeId" = photos."userId" and jobs."propertyId" = photos."propertyId"
    and ("offeredAt" = jobs."createdAt" or "offeredAt" <= photos."takenAt"))`.execute(tx);

const completions = (tx) =>
  sql`update jobs set "completedBy" = case when exists (
      select 1 from job_history where "jobId" = jobs.id and status = 'completed' and "userId" is null
    ) then 'office' else 'worker' end
    where status = 'completed'`.execute(tx);

export default async function offers(tx) {
  await createTable(
    tx,
    'offers',
    {
      id: key(),
      jobId: refersTo('jobs'),
      userId: refersTo('users'),
      propertyId: refersTo('properties'),
      address: text,
      type: text,
      day: text,
      start: text,
      end: text,
      payCents: optional('bigint'),
      // The version that the job took with this offer.
      createdAt: text,
    },
    { indexes: [['jobId'], ['userId', 'propertyId']] },
  );
  for (const name of ['offerId', 'completedBy', 'completionReason'])
    await addText(tx, 'jobs', name);
  await addText(tx, 'photos', 'offerId');
  for (const fill of [offersOfJobs, raises, notices, photos, completions]) await fill(tx);
  await tx.schema.dropTable('past_assignments').execute();
}
