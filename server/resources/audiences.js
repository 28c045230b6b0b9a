import { ID } from '../../rules/fields.js';
import { callerOfToken } from './accounts/sessions.js';
import { companyOfKey } from './companies/queries.js';
import { activeMembershipsOf } from './memberships/queries.js';
import { onceForKey } from '../sync/officeOutcomes.js';
import { namedCompany } from '../sync/perform.js';
import { found, Refusal } from '../http/refusal.js';
import { record, string } from '../http/shapes.js';

export const bearer = (request) =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization)?.[1] ?? '';

export const requiredHeaders = (...names) => ({
  ...record(Object.fromEntries(names.map((name) => [name, string]))),
  required: names,
});

async function identify(request, companyId = null) {
  const { server, arrivedAt: now } = request;
  request.caller = await callerOfToken(server.database, { token: bearer(request), companyId, now });
  if (!request.caller) throw new Refusal('unauthenticated');
}

const requireSession = (request) => identify(request);

async function requireMembership(request) {
  const named = request.headers['x-company-id'];
  await identify(request, ID.test(named ?? '') ? named : null);
  namedCompany(named);
  if (!request.caller.companyId) throw new Refusal('membership_revoked');
}

async function requireOfficeKey(request) {
  const company = await companyOfKey(request.server.database.read, bearer(request));
  if (!company) throw new Refusal('invalid_office_key');
  request.caller = company;
}

async function requireEither(request) {
  request.caller = await companyOfKey(request.server.database.read, bearer(request));
  if (!request.caller) await requireSession(request);
}

/**
 * Lets a viewer at a file of this company: its office, or one of its workers, whose membership it
 * gives. Anyone else gets 404, since a 403 would make the app drop a company.
 */
export async function viewerIn({ database, userId, companyId }, ownerId) {
  if (!userId) return void found(companyId === ownerId);
  const memberships = await activeMembershipsOf(database.read, userId);
  return { ...found(memberships.find((it) => it.companyId === ownerId)), db: database.read };
}

/** Who may call a route. Each guard runs before the body is read, and sets `request.caller`. */
export const AUDIENCES = {
  anyone: { tag: 'Accounts' },
  user: { tag: 'Worker', security: 'session', guard: requireSession },
  worker: {
    tag: 'Worker',
    security: 'session',
    guard: requireMembership,
    headers: requiredHeaders('X-Company-Id'),
  },
  viewer: { tag: 'Files', security: ['session', 'officeKey'], guard: requireEither },
  office: {
    tag: 'Office',
    security: 'officeKey',
    guard: requireOfficeKey,
    isStrict: true,
    writeHeaders: record({ 'Idempotency-Key': string }),
    transact: (context, { route, request }, work) =>
      onceForKey(context, { route, request, officeKey: bearer(request) }, work),
  },
};
