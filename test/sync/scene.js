import { after } from 'node:test';
import { openServer } from '../../simulation/server.js';
import { createStage } from '../../simulation/stage.js';

const server = await openServer();
after(server.close);

/** One worker, signed in on one phone that has fetched her pending jobs. `equip` gives it more parts. */
export async function scene({ jobs: count = 1, equip, ...phoneOptions } = {}) {
  const stage = createStage(server);
  const office = await stage.addCompany('Test Company');
  const worker = await office.hire();
  const jobs = [];
  while (jobs.length < count) jobs.push(await office.assign(worker));
  const screens = [];
  const phone = await stage.addPhone({
    ...equip?.(stage),
    watch: (_, user, screen) => screens.push(screen),
    ...phoneOptions,
  });
  await stage.signIn(phone, worker);
  await stage.timeline.advance(1000);
  phone.network.log.length = 0;

  const queue = (kind, payload) => phone.engine().enqueue({ kind, companyId: office.id, payload });
  const step = ({ id, updatedAt }, status, more) =>
    queue('step', { jobId: id, status, updatedAt, ...more });
  return {
    ...stage,
    server,
    office,
    worker,
    jobs,
    job: jobs[0],
    phone,
    screens,
    queue,
    step,
    wait: stage.timeline.advance,
    tap: (...input) => phone.do(() => step(...input)),
    chip: ({ id }) => phone.jobs().find((job) => job.id === id)?.status,
    writes: () => phone.network.log.filter(({ traffic }) => traffic === 'write'),
    async restart() {
      phone.run.kill();
      await stage.timeline.advance(1000);
    },
  };
}
