import { sql } from 'kysely';
import { ROLES } from '../../../rules/accounts.js';
import { findRow, prepared } from '../../db/queries.js';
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

export const crewOf = (db, companyId) =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['users.id', 'memberships.id as membershipId', 'email', 'displayName', 'role'])
    .select(['maintenanceEnabled', 'state', 'joinedAt'])
    .where('companyId', '=', companyId);

export const crewMember = async (db, companyId, membershipId) =>
  found(await crewOf(db, companyId).where('memberships.id', '=', membershipId).executeTakeFirst());

/** The name that a row's company knows one of its workers by, as a column. */
export const workerName = (table, column = 'userId') =>
  sql`(select "displayName" from memberships
    where memberships."userId" = ${sql.ref(`${table}.${column}`)}
    and memberships."companyId" = ${sql.ref(`${table}.companyId`)})`;

export const membershipOf = ({ db, companyId }, userId) =>
  findRow(db, 'memberships', { userId, companyId });
