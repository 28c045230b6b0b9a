import { ROLES } from '../../../rules/accounts.js';
import { editOf, email, flag, form, oneOf, required, text } from '../../../rules/fields.js';
import { ACCESS_FIELDS } from '../../../rules/properties.js';
import { rowsWhere, whereGiven } from '../../db/queries.js';
import { paged, pageFields } from '../../http/lists.js';
import { Refusal } from '../../http/refusal.js';
import { choice, extended, list, record, string } from '../../http/shapes.js';
import { updateRows } from '../../sync/rows.js';
import { endLinks, issueLink, mayReset } from '../accounts/links.js';
import { endPassword, lockAccount } from '../accounts/users.js';
import { crewMember, crewOf, membershipsOf, terms } from '../memberships/queries.js';
import { correctEmail, invite } from './invites.js';

const workerShape = record({
  id: string,
  membershipId: string,
  email: string,
  ...terms,
  state: choice(['invited', 'active', 'revoked']),
});
const invitedShape = extended(workerShape, { inviteUrl: string });

const workerFields = {
  email: required(email()),
  displayName: required(text({ max: 100 })),
  role: required(oneOf(ROLES)),
  maintenanceEnabled: flag(),
};

const namedWorker = ({ db, companyId, params }) => crewMember(db, companyId, params.id);

/** The properties that have access details, and where she was offered a job that she has accepted. */
function propertiesOpenedTo({ db, companyId }, userId) {
  const accepted = rowsWhere(db, 'job_history', { status: 'accepted', outcome: 'applied' })
    .select('position')
    .whereRef('job_history.jobId', '=', 'offers.jobId')
    .whereRef('job_history.userId', '=', 'offers.userId')
    .whereRef('job_history.arrivedAt', '>=', 'offers.createdAt');
  const offers = rowsWhere(db, 'offers', { 'offers.userId': userId })
    .select('offers.id')
    .whereRef('offers.propertyId', '=', 'properties.id')
    .where((it) => it.exists(accepted));
  return rowsWhere(db, 'properties', { companyId })
    .select(['id', 'name'])
    .where((it) => it.or(ACCESS_FIELDS.map((name) => it(name, 'is not', null))))
    .where((it) => it.exists(offers))
    .orderBy('name')
    .orderBy('id')
    .execute();
}

export const office = [
  {
    method: 'POST',
    path: '/office/workers',
    summary: 'Invite a worker, or invite her again',
    body: form(workerFields),
    status: 201,
    reply: invitedShape,
    async handle(context) {
      const { email, maintenanceEnabled, ...more } = context.body;
      const values = { ...more, maintenanceEnabled: Number(maintenanceEnabled ?? false) };
      const { membershipId, inviteUrl } = await invite(context, email, values);
      return { ...(await crewMember(context.db, context.companyId, membershipId)), inviteUrl };
    },
  },
  {
    method: 'GET',
    path: '/office/workers',
    summary: 'List the workers',
    query: form({ email: email(), ...pageFields }),
    reply: list(workerShape),
    handle({ db, companyId, query }) {
      const crew = whereGiven(crewOf(db, companyId), { email: query.email });
      return paged(crew.orderBy('displayName').orderBy('email'), query);
    },
  },
  {
    method: 'PATCH',
    path: '/office/memberships/:id',
    summary:
      'Change a worker’s name, role or access to maintenance, or the email of an unused invite',
    body: editOf(workerFields),
    reply: invitedShape,
    async handle(context) {
      const { email, maintenanceEnabled, ...values } = context.body;
      const worker = await namedWorker(context);
      if (maintenanceEnabled != null) values.maintenanceEnabled = Number(maintenanceEnabled);
      await updateRows(context, 'memberships', worker.membershipId, values);
      const inviteUrl = email && (await correctEmail(context, worker, email));
      return { ...(await namedWorker(context)), inviteUrl };
    },
  },
  {
    method: 'DELETE',
    path: '/office/memberships/:id',
    summary: 'Revoke a worker, and list the properties whose access details she was given',
    reply: extended(workerShape, { properties: list(record({ id: string, name: string })) }),
    async handle(context) {
      const { db, companyId } = context;
      const worker = await namedWorker(context);
      await lockAccount(db, worker.id);
      await updateRows(context, 'memberships', worker.membershipId, { state: 'revoked' });
      await endLinks(db, { userId: worker.id, companyId });
      const properties = await propertiesOpenedTo(context, worker.id);
      return { ...worker, state: 'revoked', properties };
    },
  },
  {
    method: 'POST',
    path: '/office/memberships/:id/reset',
    summary:
      'End the sessions and password of a worker of this company alone, and make a reset link',
    reply: record({ resetUrl: string }),
    async handle(context) {
      const { db, companyId } = context;
      const { id: userId } = await namedWorker(context);
      await lockAccount(db, userId);
      const memberships = await membershipsOf(db, userId);
      if (!mayReset(memberships, companyId)) throw new Refusal('reset_not_allowed');
      await endPassword(db, userId);
      return { resetUrl: await issueLink(context, { purpose: 'reset', userId, companyId }) };
    },
  },
];
