import { sql } from 'kysely';
import { ROLES } from '../../../rules/accounts.js';
import { prepared } from '../../db/queries.js';
import { found } from '../../http/refusal.js';
import {
  boolean,
  choice,
  instant,
  integer,
  list,
  maybe,
  record,
  shaped,
  string,
} from '../../http/shapes.js';
import { pictureUrl } from '../pictures/queries.js';
import { utcOffsetsOf } from './offsets.js';

export const terms = { displayName: string, role: choice(ROLES), maintenanceEnabled: boolean };

export const membershipShape = record({
  id: string,
  userId: string,
  companyId: string,
  companyName: string,
  logoUrl: maybe(string),
  ...terms,
  active: boolean,
  timeZone: string,
  utcOffsets: list(record({ from: maybe(instant), minutes: integer })),
  currency: string,
});

export const shownMembership = (config, membership, now) =>
  shaped(membershipShape, {
    active: true,
    logoUrl: pictureUrl(config, membership.logoId),
    utcOffsets: utcOffsetsOf(membership.timeZone, now),
    ...membership,
  });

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

/** Who she is in a company, for the length of a write. Nothing if she does not work there. */
export const lockedMembership = async (db, by) => (await lockMembership(db, by))[0];

const lockWorker = prepared((db, by) =>
  db
    .selectFrom('memberships')
    .select('id')
    .where('userId', '=', by.userId)
    .where('companyId', '=', by.companyId)
    .forUpdate(),
);

/**
 * A worker's membership is the lock on her jobs, pay, notices and blocked days. The office takes it
 * before it changes any of them, for all the workers concerned at once.
 */
export const lockWorkers = ({ db, companyId }, userIds) =>
  Promise.all([...new Set(userIds)].sort().map((userId) => lockWorker(db, { userId, companyId })));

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
