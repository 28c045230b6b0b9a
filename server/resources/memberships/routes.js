import { randomUUID } from 'node:crypto';
import { ROLES } from '../../../rules/accounts.js';
import { editOf, email, flag, form, oneOf, required, text } from '../../../rules/fields.js';
import { endLinks, issueLink, mayReset } from '../accounts/links.js';
import { endPassword, lockAccount, userFor } from '../accounts/users.js';
import { whereGiven } from '../../db/queries.js';
import { paged, pageFields } from '../../http/lists.js';
import { Refusal } from '../../http/refusal.js';
import { choice, extended, list, record, string } from '../../http/shapes.js';
import { changingMembership } from './change.js';
import {
  activeMembershipsOf,
  crewMember,
  crewOf,
  membershipShape,
  membershipsOf,
  shownMembership,
  terms,
} from './queries.js';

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

/** `more` runs under the same locks. */
async function change(context, values, more) {
  const { db, companyId, params } = context;
  const { id: userId } = await crewMember(db, companyId, params.id);
  await changingMembership(context, userId, async () => {
    await db
      .updateTable('memberships')
      .set({ companyId, ...values })
      .where('id', '=', params.id)
      .execute();
    await more?.(userId);
  });
  return crewMember(db, companyId, params.id);
}

export const user = [
  {
    method: 'GET',
    path: '/me/memberships',
    summary: 'The companies that she works for',
    reply: list(membershipShape),
    handle: async ({ db, userId, config, now }) =>
      (await activeMembershipsOf(db, userId)).map((it) => shownMembership(config, it, now)),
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
      const invite = db
        .insertInto('memberships')
        .values({ id: randomUUID(), userId, companyId, ...values })
        .onConflict((it) =>
          it
            .columns(['userId', 'companyId'])
            .doUpdateSet(values)
            .where('memberships.state', '!=', 'active'),
        )
        .returning('id');
      const membership = await changingMembership(context, userId, () => invite.executeTakeFirst());
      if (!membership) throw new Refusal('already_member', { field: 'email' });
      await endLinks(db, { userId, companyId });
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
      return change(context, values);
    },
  },
  {
    method: 'DELETE',
    path: '/office/memberships/:id',
    summary: 'Revoke a worker',
    reply: workerShape,
    handle: (context) =>
      change(context, { state: 'revoked' }, (userId) =>
        endLinks(context.db, { userId, companyId: context.companyId }),
      ),
  },
  {
    method: 'POST',
    path: '/office/memberships/:id/reset',
    summary:
      'End the sessions and password of a worker of this company alone, and make a reset link',
    reply: record({ resetUrl: string }),
    async handle(context) {
      const { db, companyId, params } = context;
      const { id: userId } = await crewMember(db, companyId, params.id);
      await lockAccount(db, userId);
      const memberships = await membershipsOf(db, userId);
      if (!mayReset(memberships, companyId)) throw new Refusal('reset_not_allowed');
      await endPassword(db, userId);
      return { resetUrl: await issueLink(context, { purpose: 'reset', userId, companyId }) };
    },
  },
];
