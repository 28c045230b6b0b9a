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
