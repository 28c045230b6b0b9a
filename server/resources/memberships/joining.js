import { tellOffice } from '../../sync/officeEvents.js';
import { updateRows } from '../../sync/rows.js';

/** Makes her invited membership of the context's company active. */
export async function joinCompany(context, userId) {
  const { companyId, now } = context;
  const invited = { userId, companyId, state: 'invited' };
  const [joined] = await updateRows(context, 'memberships', invited, {
    state: 'active',
    joinedAt: now,
  });
  if (!joined) return;
  const worker = { id: userId, displayName: joined.displayName };
  await tellOffice({ ...context, userId }, 'worker_joined', worker);
}
