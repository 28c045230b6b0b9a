import { sql } from 'kysely';
import { prepared } from '../../db/queries.js';

/** A column for rows of `jobs`. */
export const dayIsBlocked = sql`exists (select 1 from unavailability as block
  where block."userId" = jobs."assigneeId" and block."companyId" = jobs."companyId" and block.date = jobs.day)`.as(
  'isBlocked',
);

/** Accepting a job on a day that she blocked lifts the block. */
export const liftBlock = prepared((db, by) =>
  db
    .deleteFrom('unavailability')
    .where('userId', '=', by.userId)
    .where('companyId', '=', by.companyId)
    .where('date', '=', by.date),
);

export const blocksOf = ({ db, companyId }) =>
  db.selectFrom('unavailability').selectAll().where('companyId', '=', companyId);

/** What the office is told when it offers a job on a day that the worker has blocked. */
export async function blockWarnings(context, { assigneeId, day }) {
  const blocks = await blocksOf(context)
    .where('userId', '=', assigneeId)
    .where('date', '=', day)
    .execute();
  return blocks.map(({ reason }) => ({
    code: 'day_blocked',
    message: `She has blocked ${day}${reason ? `: ${reason}` : '.'}`,
  }));
}
