import { sql } from 'kysely';
import { tellOffice } from '../../sync/officeEvents.js';
import { deleteRows } from '../../sync/rows.js';

/** Removes those of her blocks that `which` picks, and gives them. */
export const removeBlocks = (context, which) =>
  deleteRows(context, 'unavailability', (it) =>
    it.and([it('userId', '=', context.userId), it('companyId', '=', context.companyId), which(it)]),
  );

/** Accepting a job lifts her blocks on the days that it touches. */
export async function liftBlocks(context, { id: jobId, day, lastDay }) {
  for (const block of await removeBlocks(context, (it) => it.between('date', day, lastDay)))
    await tellOffice(context, 'day_unblocked', block, { jobId });
}

export const blocksOf = ({ db, companyId }) =>
  db.selectFrom('unavailability').selectAll().where('companyId', '=', companyId);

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

// OLD
export const dayIsBlocked = sql`1`.as('isBlocked');
