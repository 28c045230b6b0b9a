import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bannerOf, followBacklog } from '../../src/stores/selectors/banner.js';
import { scene } from './scene.js';

test('what the app queued by itself is not counted as hers, in the banner or at a sign-out', async () => {
  const { phone, office, worker, job, write, wait, services, expireSessions } = await scene();
  const note = await office.post('/office/notes', { jobId: job.id, text: 'Not before four' });
  await wait(1000);
  phone.network.proxy = 'noWrites';
  await write('noteRead', { id: note.id, jobId: job.id });
  await wait(60_000);
  const { look, queued, stuck } = bannerOf(services().snapshot());
  assert.deepEqual([phone.items().length, look, queued, stuck], [1, 'idle', 0, 0]);
  await expireSessions(worker);
  await wait(60_000);
  assert.equal(phone.state.ended.unsent, 0);
});

/** Two Declines given with no signal, and how many times the banner has said "All sent" since. */
async function twoDeclines() {
  const stage = await scene({ jobs: 2 });
  const { phone, jobs, decline, wait, services, timeline } = stage;
  let count = 0;
  services().subscribe(followBacklog(timeline.now, () => (count += 1)));
  phone.setOnline(false);
  for (const job of jobs) await decline(job);
  await wait(5000);
  return { ...stage, timesAllSent: () => count };
}

test('"All sent" follows a backlog that was delivered', async () => {
  const { phone, wait, timesAllSent } = await twoDeclines();
  phone.setOnline(true);
  await wait(1000);
  assert.equal(timesAllSent(), 1);
});

test('"All sent" does not follow a refusal that she dismisses', async () => {
  const { phone, office, job, wait, timesAllSent } = await twoDeclines();
  await office.cancel(job);
  phone.setOnline(true);
  await wait(1000);
  await phone.do(() => phone.engine().dismiss([phone.items()[0].slot]));
  assert.deepEqual([phone.items(), timesAllSent()], [[], 0]);
});
