import { randomUUID } from 'node:crypto';
import { ROLES } from '../../../rules/accounts.js';
import { editOf, email, flag, form, oneOf, required, text } from '../../../rules/fields.js';
import { endLinks, issueLink, worksOnlyFor } from '../accounts/links.js';
import { userFor } from '../accounts/users.js';
import { announce } from '../changes/announce.js';
import { whereGiven } from '../../db/queries.js';
import { paged, pageFields } from '../../http/lists.js';
import { Refusal } from '../../http/refusal.js';
import { boolean, choice, extended, list, maybe, record, string } from '../../http/shapes.js';
import { pictureUrl } from '../pictures/queries.js';
import { activeMembershipsOf, crewMember, crewOf } from './queries.js';

const terms = { displayName: string, role: choice(ROLES), maintenanceEnabled: boolean };
const workerShape = record({
  id: string,
  membershipId: string,
  email: string,
  ...terms,
  state: choice(['invited', 'active', 'revoked']),
});
const termFields = {
  displayName: required(text({ max: 100 })),
  role: required(oneOf(ROLES)),
  maintenanceEnabled: flag(),
};

async function change({ db, companyId, params, now }, values, kind) {
  const { id: userId } = await crewMember(db, companyId, params.id);
  await db
    .updateTable('memberships')
    .set({ companyId, ...values })
    .where('id', '=', params.id)
    .execute();
  await announce({ db, companyId, now }, [userId], kind);
  return crewMember(db, companyId, params.id);
}

export const user = [
  {
    method: 'GET',
    path: '/me/memberships',
    summary: 'The companies that she works for',
    reply: list(
      record({
        id: string,
        userId: string,
        companyId: string,
        companyName: string,
        logoUrl: maybe(string),
        ...terms,
        active: boolean,
        timeZone: string,
        currency: string,
      }),
    ),
    handle: async ({ db, userId, config }) =>
      (await activeMembershipsOf(db, userId)).map((membership) => ({
        ...membership,
        active: true,
        logoUrl: pictureUrl(config, membership.logoId),
      })),
  },
];

export const office = [
  {
    method: 'POST',
    path: '/office/workers',
    summary: 'Invite a worker, or invite her again',
    body: form({ email: required(email()), ...termFields }),
    status: 201,
    reply: extended(workerShape, { inviteUrl: string }),
    async handle(context) {
      const { db, companyId, body } = context;
      const { id: userId } = await userFor(db, body.email);
      const values = {
        displayName: body.displayName,
        role: body.role,
        maintenanceEnabled: Number(body.maintenanceEnabled ?? false),
        state: 'invited',
      };
      const membership = await db
        .insertInto('memberships')
        .values({ id: randomUUID(), userId, companyId, ...values })
        .onConflict((it) =>
          it
            .columns(['userId', 'companyId'])
            .doUpdateSet(values)
            .where('memberships.state', '!=', 'active'),
        )
        .returning('id')
        .executeTakeFirst();
      if (!membership) throw new Refusal('already_member', { field: 'email' });
      const inviteUrl = await issueLink(context, { purpose: 'invite', userId, companyId });
      return { ...(await crewMember(db, companyId, membership.id)), inviteUrl };
    },
  },
  {
    method: 'GET',
    path: '/office/workers',
    summary: 'List the workers',
    query: form({ email: email(), ...pageFields }),
    reply: list(workerShape),
    handle: ({ db, companyId, query }) =>
      paged(
        whereGiven(crewOf(db, companyId), { email: query.email })
          .orderBy('displayName')
          .orderBy('email'),
        query,
      ),
  },
  {
    method: 'PATCH',
    path: '/office/memberships/:id',
    summary: 'Change a worker’s name, role or access to maintenance',
    body: editOf(termFields),
    reply: workerShape,
    handle(context) {
      const { maintenanceEnabled, ...values } = context.body;
      if (maintenanceEnabled != null) values.maintenanceEnabled = Number(maintenanceEnabled);
      return change(context, values, 'data_changed');
    },
  },
  {
    method: 'DELETE',
    path: '/office/memberships/:id',
    summary: 'Revoke a worker',
    reply: workerShape,
    async handle(context) {
      const worker = await change(context, { state: 'revoked' }, 'membership_revoked');
      await endLinks(context.db, { userId: worker.id, companyId: context.companyId });
      return worker;
    },
  },
  {
    method: 'POST',
    path: '/office/memberships/:id/reset',
    summary: 'Make a password reset link for a worker who works for this company alone',
    reply: record({ resetUrl: string }),
    async handle(context) {
      const { db, companyId, params } = context;
      const { id: userId } = await crewMember(db, companyId, params.id);
      if (!(await worksOnlyFor(db, { userId, companyId }))) throw new Refusal('reset_not_allowed');
      return { resetUrl: await issueLink(context, { purpose: 'reset', userId, companyId }) };
    },
  },
];
