import { randomUUID } from 'node:crypto';
import { APP_REDIRECT_URI } from '../../../rules/accounts.js';
import { shiftDay } from '../../../rules/days.js';
import { digest } from '../../resources/accounts/secrets.js';
import { startSignIn, submitPage } from '../../client/worker.js';
import { JPEG, PASSWORD } from './company.js';

/** Every text of hers holds this, so that a leak is easy to see. */
export const MARK = 'hers-alone';

/** A company in which one worker has one of everything. */
export async function filledCompany(server) {
  const office = await server.company({ name: MARK });
  return fill(server, office, await office.hire({ displayName: MARK }));
}

export async function fill(server, office, worker) {
  const property = await office.addProperty({ name: MARK, accessCode: MARK });
  const job = await office.underWay(worker, { propertyId: property.id, payCents: 500 });
  const onJob = { jobId: job.id };
  const item = await office.post('/office/catalog-items', { name: 'Towel', kind: 'linen' });
  const extra = await worker.add('/extras', { ...onJob, description: MARK, amountCents: 100 });
  const { invoiceId } = await office.post(`/office/extras/${extra.id}/approve`);
  await office.post(`/office/invoices/${invoiceId}/issue`);
  const house = (await office.upload('POST', `/office/properties/${property.id}/photos`, JPEG))
    .body;
  const cancelled = await office.cancel(await office.underWay(worker));
  const records = {
    notices: (await worker.get('/notices')).find(({ jobId }) => jobId === cancelled.id),
    jobs: job,
    properties: property,
    'catalog-items': item,
    extras: extra,
    invoices: { id: invoiceId },
    memberships: { id: worker.membershipId },
    pictures: { id: house.housePhotoUrls[0].split('/').pop() },
    photos: await worker.addPhoto(JPEG, 'job', job.id, { area: MARK }),
    notes: await worker.add('/notes', { ...onJob, text: MARK }),
    'supply-lines': await worker.add('/supply-lines', {
      ...onJob,
      itemId: item.id,
      action: 'torn',
    }),
    incidents: await worker.add('/incidents', {
      ...onJob,
      category: 'other',
      description: MARK,
      photoIds: [randomUUID()],
    }),
    tickets: await worker.add('/tickets', {
      propertyId: property.id,
      title: MARK,
      description: MARK,
      priority: 'low',
    }),
    unavailability: await worker.add('/unavailability', {
      date: shiftDay(job.day, 9),
      reason: MARK,
    }),
  };
  return { server, office, worker, records };
}

const NOTHING_LOST = { jobs: [], missing: [] };

/** What makes each route's request valid. A route that is not here needs only its record's id. */
const REQUESTS = {
  'POST /auth/start': ({ worker }) => ({
    body: {
      email: worker.email,
      codeChallenge: digest('x'),
      state: 's',
      redirectUri: APP_REDIRECT_URI,
    },
  }),
  async 'POST /auth/token'({ server, worker }) {
    const { url, codeVerifier } = await startSignIn(server.transport, worker.email);
    const { headers } = await submitPage(server.transport, url, { password: PASSWORD });
    return { body: { code: new URL(headers.location).searchParams.get('code'), codeVerifier } };
  },
  'GET /me/changes': () => ({ query: { after: 0, wait: 0 } }),
  'GET /jobs': ({ records: { jobs } }) => ({ query: { from: jobs.day, to: jobs.day } }),
  'PATCH /jobs/{id}/status': ({ records }) => ({
    body: { status: 'completed', updatedAt: records.jobs.updatedAt },
  }),
  'POST /restore-reports': () => ({ body: { id: randomUUID(), ...NOTHING_LOST } }),
  'PATCH /me': () => ({ body: { locale: 'pt' } }),
  async 'POST /jobs/{id}/release-request'({ office, worker }) {
    const { id, updatedAt } = await worker.step(await office.assign(worker), 'accepted');
    return { id, body: { reason: MARK, updatedAt } };
  },
  'POST /batch': ({ office, records }) => ({
    body: {
      writes: [
        {
          id: randomUUID(),
          companyId: office.id,
          method: 'PATCH',
          path: `/notes/${records.notes.id}`,
          body: { text: 'new' },
        },
      ],
    },
  }),
  'POST /photos': ({ records }) => ({
    file: { id: randomUUID(), parentType: 'job', parentId: records.jobs.id },
  }),
  'POST /notes': (it) => adding(it, { text: 'new' }),
  'DELETE /photos/{id}': ({ records }) => ({ body: { parentId: records.jobs.id } }),
  'PATCH /notes/{id}': () => ({ body: { text: 'new' } }),
  'POST /extras': (it) => adding(it, { description: 'new one', amountCents: 5 }),
  'POST /incidents': (it) =>
    adding(it, { category: 'other', description: 'new', photoIds: [randomUUID()] }),
  'POST /supply-lines': (it) =>
    adding(it, { itemId: it.records['catalog-items'].id, action: 'torn' }),
  'POST /tickets': (it) =>
    adding(it, {
      propertyId: it.records.properties.id,
      title: 'new',
      description: 'new',
      priority: 'low',
    }),
  'POST /tickets/{id}/comments': (it) => adding(it, { text: 'new' }),
  'PATCH /tickets/{id}': () => ({ body: { status: 'done' } }),
  'POST /unavailability': ({ records: { unavailability } }) => ({
    body: { id: unavailability.id, date: unavailability.date },
  }),

  'PATCH /office/company': () => ({ body: { locale: 'pt-BR' } }),
  'PUT /office/logo': () => ({ file: {} }),
  'POST /office/workers': () => ({
    body: { email: `${randomUUID()}@test.example`, displayName: 'New', role: 'cleaner' },
  }),
  'PATCH /office/memberships/{id}': () => ({ body: { role: 'technician' } }),
  'POST /office/properties': () => ({ body: { name: 'New', address: randomUUID() } }),
  'PATCH /office/properties/{id}': () => ({ body: { address: randomUUID() } }),
  'POST /office/properties/{id}/photos': () => ({ file: {} }),
  'POST /office/jobs': ({ records }) => {
    const { propertyId, assigneeId, type, start, end } = records.jobs;
    return { body: { propertyId, assigneeId, type, start, end } };
  },
  'GET /office/changes': () => ({ query: { after: 0, wait: 0 } }),
  'GET /office/attention': ({ office, worker }) => office.assign(worker).then(() => ({})),
  'GET /office/lookup': ({ records }) => ({
    query: { collection: 'jobs', prefix: records.jobs.id.slice(0, 8) },
  }),
  'POST /office/notes': ({ records }) => ({ body: { jobId: records.jobs.id, text: 'new' } }),
  'POST /office/extras': ({ records }) => ({
    body: { jobId: records.jobs.id, description: 'new one', amountCents: 5 },
  }),
  'PATCH /office/extras/{id}': async (it) => ({
    ...(await pendingExtra(it)),
    body: { amountCents: 6 },
  }),
  async 'DELETE /office/invoices/{id}/payments/{paymentId}'({ office, records }) {
    const path = `/office/invoices/${records.invoices.id}/payments`;
    return { paymentId: (await office.post(path, { amountCents: 1 })).payments[0].id };
  },
  async 'POST /office/jobs/{id}/release-refusal'({ office, worker }) {
    const { id, updatedAt } = await worker.step(await office.assign(worker), 'accepted');
    await worker.post(`/jobs/${id}/release-request`, { reason: MARK, updatedAt });
    return { id, body: { message: 'Nobody else is free' } };
  },
  'POST /office/jobs/cancel': ({ records }) => ({ body: { jobIds: [records.jobs.id] } }),
  'POST /office/jobs/reassign': async ({ office, worker }) => ({
    body: { jobIds: [(await office.assign(worker)).id], assigneeId: (await office.invite()).id },
  }),
  'POST /office/restore-reports/{id}/acknowledge': ({ worker }) =>
    worker.add('/restore-reports', NOTHING_LOST),
  'PATCH /office/jobs/{id}': () => ({ body: { payCents: 600 } }),
  'POST /office/catalog-items': () => ({ body: { name: 'New', kind: 'supply' } }),
  'PATCH /office/catalog-items/{id}': () => ({ body: { name: 'New' } }),
  'PUT /office/catalog-items/{id}/picture': () => ({ file: {} }),
  'PATCH /office/supply-lines/{id}': () => ({ body: { status: 'closed' } }),
  'POST /office/extras/{id}/reject': (it) => pendingExtra(it),
  'POST /office/invoices/{id}/payments': () => ({ body: { amountCents: 1 } }),
  'PATCH /office/tickets/{id}': () => ({ body: { status: 'closed' } }),
  'POST /office/tickets/{id}/comments': () => ({ body: { text: 'new' } }),
};

const pendingExtra = async ({ worker, records }) => ({
  id: (await worker.add('/extras', { jobId: records.jobs.id, description: MARK, amountCents: 5 }))
    .id,
});

const adding = ({ records }, fields) => ({
  body: { id: randomUUID(), jobId: records.jobs.id, ...fields },
});

/** Each operation in the server's own OpenAPI description. */
export async function describedRoutes(server) {
  const { paths } = await server.anyone.get('/openapi.json');
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      path,
      operation,
      method: method.toUpperCase(),
      name: `${method.toUpperCase()} ${path}`,
      isOffice: path.startsWith('/office/'),
    })),
  );
}

/** The owner's valid request for a route: `{id, query, body, file}`. */
export async function validRequest(route, company) {
  const collection = /([\w-]+)\/{id}/.exec(route.path)?.[1];
  return { id: company.records[collection]?.id, ...(await REQUESTS[route.name]?.(company)) };
}

export function send(caller, { method, path }, { id, paymentId, query, body, file, headers }) {
  const url = `${path.replace('{id}', () => id).replace('{paymentId}', paymentId)}?${new URLSearchParams(query)}`;
  return file ? caller.upload(method, url, JPEG, file) : caller.call(method, url, body, headers);
}
