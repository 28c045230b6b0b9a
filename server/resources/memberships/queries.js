import { sql } from 'kysely';
import { prepared } from '../../db/queries.js';
import { found, Refusal } from '../../http/refusal.js';

const withCompany = (db) =>
  db
    .selectFrom('memberships')
    .innerJoin('companies', 'companies.id', 'memberships.companyId')
    .selectAll('memberships')
    .select(['companies.name as companyName', 'logoId', 'timeZone', 'currency']);

const allOf = prepared((db, by) =>
  withCompany(db).where('userId', '=', by.userId).orderBy('companies.name').orderBy('companyId'),
);
export const membershipsOf = (db, userId) => allOf(db, { userId });
export const activeMembershipsOf = async (db, userId) =>
  (await membershipsOf(db, userId)).filter(({ state }) => state === 'active');

const lockMembership = prepared((db, by) =>
  db
    .selectFrom('memberships')
    .innerJoin('companies', 'companies.id', 'memberships.companyId')
    .select(['userId', 'companyId', 'maintenanceEnabled', 'timeZone', 'currency'])
    .where('userId', '=', by.userId)
    .where('companyId', '=', by.companyId)
    .where('state', '=', 'active')
    .forUpdate('memberships'),
);

/** Who she is in a company, for the length of a write. */
export async function lockedMembership(db, by) {
  const [member] = await lockMembership(db, by);
  if (!member) throw new Refusal('membership_revoked');
  return member;
}

export const crewOf = (db, companyId) =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['users.id', 'memberships.id as membershipId', 'email', 'displayName', 'role'])
    .select(['maintenanceEnabled', 'state'])
    .where('companyId', '=', companyId);

export const crewMember = async (db, companyId, membershipId) =>
  found(await crewOf(db, companyId).where('memberships.id', '=', membershipId).executeTakeFirst());

/** The name that a row's company knows one of its workers by, as a column. */
export const workerName = (table, column) =>
  sql`(select "displayName" from memberships
    where memberships."userId" = ${sql.ref(`${table}.${column}`)}
    and memberships."companyId" = ${sql.ref(`${table}.companyId`)})`;
