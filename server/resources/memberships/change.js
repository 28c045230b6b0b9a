import { record } from '../../sync/journal.js';
import { lockCompany, MEMBER_CHANGES } from '../../sync/members.js';

// OLD
export async function changingMembership({ db, companyId }, userId, work) {
  await lockCompany(db, companyId);
  const read = () =>
    db
      .selectFrom('memberships')
      .selectAll()
      .where('userId', '=', userId)
      .where('companyId', '=', companyId)
      .executeTakeFirst();
  const before = await read();
  const result = await work();
  const after = await read();
  const context = { db, companyId };
  if (after) record(context, await MEMBER_CHANGES.memberships(context, before ?? after, after));
  return result;
}
