// A company's lock, and the changes that have workers fetch whole lists again.
import { findRows, prepared, rowsWhere } from '../db/queries.js';
import { COLLECTIONS } from './collections.js';
import { journalOf } from './journal.js';

/**
 * A company's writes take turns, so that a change to a record and a change to who sees it cannot
 * miss each other. Writes that no colleague sees may share the lock. It comes before any other lock,
 * and several are taken in the order of their ids.
 */
export async function lockCompany(db, companyId, { shared } = {}) {
  const { lockedCompanies } = journalOf(db);
  if (lockedCompanies.has(companyId)) return;
  lockedCompanies.add(companyId);
  await db.lock(`company ${companyId}`, { shared });
}

const lockMembership = prepared((db, by) =>
  rowsWhere(db, 'memberships', { userId: by.userId, companyId: by.companyId, state: 'active' })
    .innerJoin('companies', 'companies.id', 'memberships.companyId')
    .select(['userId', 'companyId', 'maintenanceEnabled', 'timeZone', 'currency'])
    .forUpdate('memberships'),
);

/**
 * Who she is in a company for the length of a write, or nothing if she does not work there. Her
 * membership's row makes her own writes take turns while they share the company's lock.
 */
export async function lockMember(db, { userId, companyId, shared }) {
  await lockCompany(db, companyId, { shared });
  return (await lockMembership(db, { userId, companyId }))[0];
}

const wholeLists = (userId, collections) =>
  collections.map((collection) => ({ userId, collection, recordId: null }));

async function wholeListsOfCrew({ db, companyId }, collections) {
  const crew = await findRows(db, 'memberships', { companyId, state: 'active' });
  return crew.flatMap(({ userId }) => wholeLists(userId, collections));
}

function ownLists(old, next) {
  const [wasActive, isActive] = [old, next].map(({ state }) => state === 'active');
  const collections = [
    // A phone may still hold this company from before a revocation that it never heard of.
    isActive && !wasActive && Object.keys(COLLECTIONS),
    (isActive || wasActive) && 'memberships',
    isActive && old.maintenanceEnabled !== next.maintenanceEnabled && ['tickets', 'photos'],
  ];
  return wholeLists(next.userId, collections.filter(Boolean).flat());
}

function crewLists(table, old, next) {
  if (table === 'companies') return ['memberships'];
  const isRenamed = old.name !== next.name || old.displayName !== next.displayName;
  return Object.keys(COLLECTIONS).filter(
    (collection) => isRenamed && COLLECTIONS[collection].showsNamesFrom?.includes(table),
  );
}

/** The lists that workers must fetch again after a row of `table` has changed. */
export async function staleLists(context, table, old, next) {
  const forCrew = crewLists(table, old, next);
  return [
    ...(table === 'memberships' ? ownLists(old, next) : []),
    ...(forCrew.length > 0 ? await wholeListsOfCrew(context, forCrew) : []),
  ];
}
