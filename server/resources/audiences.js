import { ID } from '../../rules/fields.js';
import { Refusal } from '../http/refusal.js';
import { bearer, requiredHeaders } from '../http/routes.js';
import { record, string } from '../http/shapes.js';
import { onceForKey } from '../sync/officeOutcomes.js';
import { namedCompany } from '../sync/perform.js';
import { callerOfToken } from './accounts/sessions.js';
import { companyOfKey } from './companies/queries.js';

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
