import { tellOffice } from '../../sync/officeEvents.js';
import { deleteRows } from '../../sync/rows.js';

/** For rows of `jobs`: its worker's blocks on the days that it touches. */
export const blocksOnJob = (db) =>
  db
    .selectFrom('unavailability as block')
    .select('block.reason')
    .whereRef('block.userId', '=', 'jobs.assigneeId')
    .whereRef('block.companyId', '=', 'jobs.companyId')
    .whereRef('block.date', '>=', 'jobs.day')
    .whereRef('block.date', '<=', 'jobs.lastDay');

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
