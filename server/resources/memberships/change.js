import { lockAccount } from '../accounts/users.js';
import { recordEveryList, recordFor, recordForCrew } from '../../sync/journal.js';
import { lockCrew } from '../../sync/publish.js';
import { lockWorkers } from './queries.js';

const membershipOf = ({ db, companyId }, userId) =>
  db
    .selectFrom('memberships')
    .select(['displayName', 'maintenanceEnabled', 'state'])
    .where('userId', '=', userId)
    .where('companyId', '=', companyId)
    .executeTakeFirst();

/** What waited for her while she was not a member reaches her phone with her lists. */
function awaitFrom({ db, companyId }, userId, position) {
  return Promise.all([
    db
      .updateTable('jobs')
      .set({ offerPosition: position })
      .where('assigneeId', '=', userId)
      .where('companyId', '=', companyId)
      .where('status', 'not in', ['completed', 'cancelled'])
      .execute(),
    db
      .updateTable('notices')
      .set({ position })
      .where('userId', '=', userId)
      .where('companyId', '=', companyId)
      .where('seenAt', 'is', null)
      .execute(),
  ]);
}

function recordDifference(context, userId, before, after) {
  const [wasActive, isActive] = [before, after].map((it) => it?.state === 'active');
  const isJoining = isActive && !wasActive;
  // A client may still hold this company from before a revocation that it never heard of.
  if (isJoining) recordEveryList(context, userId);
  if (wasActive || isActive) {
    const keepPosition = isJoining && ((position) => awaitFrom(context, userId, position));
    recordFor(context, userId, 'memberships', undefined, { isChecked: true, keepPosition });
  }
  if (before && before.maintenanceEnabled !== after.maintenanceEnabled) {
    recordFor(context, userId, 'tickets');
    recordFor(context, userId, 'photos');
  }
  if (before && before.displayName !== after.displayName) {
    recordFor(context, userId, 'invoices');
    recordForCrew(context, 'notes');
    recordForCrew(context, 'tickets', undefined, { needsMaintenance: true });
  }
}

/**
 * Runs `work`, which makes or changes her membership of the context's company, and records what
 * that changed. It takes the locks, so it comes before anything that locks her `users` row.
 */
export async function changingMembership(context, userId, work) {
  await lockAccount(context.db, userId);
  await lockWorkers(context, [userId]);
  await lockCrew(context.db, context.companyId);
  const before = await membershipOf(context, userId);
  const result = await work();
  const after = await membershipOf(context, userId);
  if (after) recordDifference(context, userId, before, after);
  return result;
}
