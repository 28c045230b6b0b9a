import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { officeCaller } from '../../client/caller.js';
import { signIn, submitPage, workerCaller } from '../../client/worker.js';

export const PASSWORD = 'test password';
export const HOUR = 3_600_000;
export const TEST_COMPANY = {
  name: 'Test Company',
  timeZone: 'America/Sao_Paulo',
  currency: 'BRL',
};

/** Hashes that cost nothing, since tests make hundreds. */
export const CHEAP_PASSWORDS = { N: 2, r: 1, p: 1 };

/** A company's office, with short ways to make what most tests need. All of it goes through HTTP. */
export async function staffOffice(transport, { id, officeKey }, now = Date.now) {
  const office = officeCaller(transport, officeKey);
  let houseNumber = 0;
  const addProperty = (more) =>
    office.post('/office/properties', {
      name: 'Test House',
      address: `${(houseNumber += 1)} Test Street`,
      ...more,
    });
  const property = await addProperty();

  const invite = (more) =>
    office.post('/office/workers', {
      email: `${randomUUID()}@test.example`,
      displayName: 'Test Worker',
      role: 'cleaner',
      maintenanceEnabled: true,
      ...more,
    });

  /** Invites a worker, joins through the invite page, and signs her in. */
  async function hire(more, fields = { password: PASSWORD }) {
    const worker = await invite(more);
    await submitPage(transport, worker.inviteUrl, fields);
    const password = fields.newPassword ?? fields.password;
    const { token, user } = await signIn(transport, worker.email, password);
    return { ...worker, ...workerCaller(transport, token, id), token, user, password };
  }

  function assign(worker, { startsIn = HOUR, ...more } = {}) {
    const start = Date.parse(more.start) || now() + startsIn;
    return office.post('/office/jobs', {
      propertyId: property.id,
      assigneeId: worker.id,
      type: 'cleaning',
      start: new Date(start).toISOString(),
      end: new Date(start + HOUR).toISOString(),
      ...more,
    });
  }

  return {
    ...office,
    id,
    officeKey,
    property,
    addProperty,
    invite,
    hire,
    assign,
    /** A job at a new property, whose name tells its card from the others. */
    assignAt: async (worker, name, more) =>
      assign(worker, { propertyId: (await addProperty({ name })).id, ...more }),
    /** A job that she has accepted and started. */
    async underWay(worker, more) {
      const job = await worker.step(await assign(worker, more), 'accepted');
      return worker.step(job, 'in_progress');
    },
    /** Joining a further company takes her password and a new one. */
    hireAlso: ({ email, password }, more) =>
      hire({ email, ...more }, { password, newPassword: `${password}!` }),
    job: (job) => office.get(`/office/jobs/${job.id}`),
    cancel: (job) => office.post(`/office/jobs/${job.id}/cancel`),
    change: (job, terms) => office.patch(`/office/jobs/${job.id}`, terms),
    revoke: (worker) => office.delete(`/office/memberships/${worker.membershipId}`),
  };
}

export const historyOf = ({ history }) =>
  history.map(({ status, outcome }) => `${status} ${outcome}`);

const HOURS_BEHIND = new Date().getUTCHours() - 12;

/**
 * For tests on the real clock: a time zone in which it is about noon, so that their jobs all fall on
 * today. It is chosen once, so that a phone and its company still agree when the hour turns.
 */
export const MIDDAY_ZONE = `Etc/GMT${HOURS_BEHIND < 0 ? '' : '+'}${HOURS_BEHIND}`;

export const JPEG = readFileSync('server/demo/pictures/towel.jpg');
