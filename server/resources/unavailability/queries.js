import { sql } from 'kysely';
import { recordFor } from '../../sync/journal.js';

/** A column for rows of `jobs`: whether its assignee has blocked a day that it touches. */
export const dayIsBlocked = sql`exists (select 1 from unavailability as block
  where block."userId" = jobs."assigneeId" and block."companyId" = jobs."companyId"
  and block.date between jobs.day and jobs."lastDay")`.as('isBlocked');

/** Removes those of her blocks that `which` picks, and gives them. */
export async function removeBlocks(context, which) {
  const { db, userId, companyId } = context;
  const removed = await db
    .deleteFrom('unavailability')
    .where('userId', '=', userId)
    .where('companyId', '=', companyId)
    .where(which)
    .returningAll()
    .execute();
  for (const { id } of removed) recordFor(context, userId, 'blockedDays', id);
  return removed;
}

/** Accepting a job lifts her blocks on the days that it touches. */
export const liftBlocks = (context, { day, lastDay }) =>
  removeBlocks(context, (it) => it.between('date', day, lastDay));

export const blocksOf = ({ db, companyId }) =>
  db.selectFrom('unavailability').selectAll().where('companyId', '=', companyId);

export const herBlocks = (context) => blocksOf(context).where('userId', '=', context.userId);

/** What the office is told when it offers a job on a day that the worker has blocked. */
export async function blockWarnings(context, { assigneeId, day, lastDay }) {
  const blocks = await blocksOf(context)
    .where('userId', '=', assigneeId)
    .where((it) => it.between('date', day, lastDay))
    .orderBy('date')
    .execute();
  return blocks.map(({ date, reason }) => ({
    code: 'day_blocked',
    message: `She has blocked ${date}${reason ? `: ${reason}` : '.'}`,
  }));
}
