import { randomUUID } from 'node:crypto';
import { after } from 'node:test';
import { termsOf } from '../../rules/offers.js';
import { JPEG } from '../../server/test/support/company.js';
import { openServer } from '../../simulation/server.js';
import { createStage } from '../../simulation/stage.js';

const server = await openServer();
after(server.close);

/** Past an Accept's four seconds of Undo, and its round trip. */
export const ACCEPT_MS = 5000;

/** One worker, signed in on one phone that has fetched her pending jobs. */
export async function scene({ jobs: count = 1 } = {}) {
  const stage = createStage(server);
  const office = await stage.addCompany('Test Company');
  const worker = await office.hire();
  const jobs = [];
  while (jobs.length < count) jobs.push(await office.assign(worker));
  const screens = [];
  const phone = await stage.addPhone({ watch: (_, user, screen) => screens.push(screen) });
  await stage.signIn(phone, worker);
  await stage.timeline.advance(1000);
  phone.network.log.length = 0;
  const { device, services, photos } = phone;

  const queue = (kind, payload, label, on = phone) =>
    on.engine().enqueue({ kind, companyId: office.id, payload, label });
  function step(job, status, more, on) {
    const { id: jobId, offerId, updatedAt } = job;
    const label = [job.propertyName, job.start, termsOf(job)];
    return queue('step', { jobId, status, offerId, updatedAt, ...more }, label, on);
  }
  const requests = (sort) => () => phone.network.log.filter(({ traffic }) => traffic === sort);

  function shoot(bytes = JPEG) {
    const id = randomUUID();
    device.files.set(id, bytes);
    return id;
  }

  const addPhotos = (ids, parentType, parentId, queueParent) =>
    phone.do(() =>
      services().photos.add(
        ids,
        { companyId: office.id, parentType, parentId, phase: 'proof' },
        queueParent,
      ),
    );

  return {
    ...stage,
    server,
    office,
    worker,
    jobs,
    job: jobs[0],
    phone,
    device,
    services,
    photos,
    screens,
    queue,
    step,
    shoot,
    wait: stage.timeline.advance,
    tap: (...input) => phone.do(() => step(...input)),
    /** A Decline leaves at once, where an Accept is held for its Undo. */
    decline: (job) => phone.do(() => step(job, 'declined', { declineReason: 'no bus' })),
    write: (...input) => phone.do(() => queue(...input)),
    chip: ({ id }) => phone.jobs().find((job) => job.id === id)?.status,
    rows: (collection) => services().snapshot().lists[office.id][collection].rows,
    writes: requests('write'),
    feedRequests: requests('feed'),
    addProof: (bytes) => addPhotos([shoot(bytes)], 'job', jobs[0].id),
    /** Queues a new record with one photo, and gives its payload. */
    async addWithPhoto(kind, fields) {
      const payload = { id: randomUUID(), ...fields, photoIds: [shoot()] };
      await addPhotos(payload.photoIds, kind, payload.id, () => queue(kind, payload));
      return payload;
    },
    async restart() {
      phone.run.kill();
      await stage.timeline.advance(1000);
    },
  };
}
