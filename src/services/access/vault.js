import { byFields } from '../../../rules/order.js';
import { readAccess } from '../api/jobs.js';
import { accessKey } from '../storage/keys.js';
import { parsed } from '../storage/records.js';
import { createLock } from '../tasks/lock.js';
import { createRetryingTask } from '../tasks/retryingTask.js';
import { after } from '../tasks/turns.js';
import { entitlements } from './entitlements.js';

// A timer longer than 24 days would fire at once.
const LONGEST_WAIT_MS = 24 * 3_600_000;

/**
 * Door codes by property, in `store` as `access`: fetched once an Accept is confirmed, kept encrypted,
 * and purged. One whose `accessVersion` is not its property's is outdated. `accessFailing` is set while
 * the last try to fetch one failed.
 */
export async function openAccessVault({
  userId,
  engine,
  connection,
  store,
  storage,
  cipher,
  clock,
  onBug,
}) {
  const key = accessKey(userId);
  const lock = createLock();
  const sealed = await storage.getItem(key);
  // If the key is gone, as after a reinstall, the secrets are simply fetched again.
  const opened = sealed && parsed(await cipher.open(sealed).catch(() => null));
  store.setState({ access: opened || {} });
  const held = () => store.getState().access;
  const entitled = () => entitlements(store.getState().lists, clock.now());
  let unsaved = Boolean(sealed) && !opened;

  /** Stores `fresh`, and drops whatever she may no longer hold. */
  const save = (fresh = {}) =>
    lock.run(async () => {
      const allowed = entitled();
      const all = Object.entries({ ...held(), ...fresh });
      const kept = all.filter(([propertyId]) => allowed.has(propertyId));
      if (!unsaved && kept.length === all.length && Object.keys(fresh).length === 0) return;
      store.setState({ access: Object.fromEntries(kept) });
      unsaved = true;
      if (kept.length === 0) await storage.removeItem(key);
      else {
        const text = await cipher.seal(JSON.stringify(held()));
        await engine.makingRoom(() => storage.setItem(key, text));
      }
      unsaved = false;
    });

  async function purge() {
    await save();
    const ends = [...entitled()].filter(([id]) => held()[id]).map(([, { until }]) => until);
    if (ends.length > 0) return Math.min(Math.min(...ends) - clock.now(), LONGEST_WAIT_MS);
  }

  const outdated = () =>
    [...entitled()]
      .filter(
        ([id, { job, version }]) => job && (!held()[id] || held()[id].accessVersion < version),
      )
      .map(([, { job }]) => job)
      .sort(byFields('start'));

  async function fetchOutdated() {
    try {
      for (const { id, companyId } of outdated()) {
        await engine.afterWritesAndFeed();
        const { status, body } = await connection.request({ ...readAccess(id), companyId });
        if (status === 200) await save({ [body.propertyId]: body }).finally(purging.run);
      }
    } finally {
      const accessFailing = outdated().length > 0;
      if (accessFailing !== Boolean(store.getState().accessFailing))
        store.setState({ accessFailing });
    }
  }

  // Two tasks, so that a purge never waits for the network.
  const purging = createRetryingTask(clock, purge, onBug);
  const fetching = createRetryingTask(clock, fetchOutdated, onBug);

  const watched = ({ lists }) =>
    Object.values(lists).flatMap(({ jobs, properties }) => [jobs, properties]);
  store.subscribe((state, before) => {
    const [now, last] = [watched(state), watched(before)];
    const isSame = now.length === last.length && now.every((list, at) => list === last[at]);
    if (!isSame) purging.run();
    if (state.reachable && (!isSame || !before.reachable)) fetching.run();
  });

  return {
    sync: () => Promise.all([purging.runNow(), connection.isReachable() && fetching.runNow()]),
    afterFetching: () => after(clock, [fetching.idle()]),

    /** A restored server can reuse a version for another code, so each is fetched again. */
    distrust() {
      const marked = Object.entries(held()).map(([id, it]) => [id, { ...it, accessVersion: 0 }]);
      return save(Object.fromEntries(marked)).catch(() => {});
    },
    stop() {
      [purging, fetching].forEach((task) => task.stop());
      return lock.close();
    },
  };
}
