import { isCommitted } from '../../../rules/jobs.js';
import { byFields } from '../../../rules/order.js';
import { fetchAccess } from '../api/reads.js';
import { accessKey, parsed } from '../storage/keys.js';
import { createLock } from '../tasks/lock.js';
import { createObservable } from '../sync/observable.js';
import { createPump } from '../tasks/retryingTask.js';

const KEPT_AFTER_COMPLETION_MS = 24 * 3_600_000;

/**
 * Each property whose secrets the phone may hold, soonest job first: with a `job` that the server
 * has confirmed, or else `until` a day after she completed one.
 */
function entitlements(lists, now) {
  const byProperty = new Map();
  for (const { jobs, properties } of Object.values(lists)) {
    for (const job of jobs.rows) {
      const known = byProperty.get(job.propertyId);
      if (isCommitted(job) && isCommitted(jobs.confirmed.get(job.id))) {
        const version = properties.byId.get(job.propertyId)?.accessVersion;
        if (!(known?.job?.start < job.start)) byProperty.set(job.propertyId, { job, version });
      } else if (job.status === 'completed' && !known?.job) {
        const until = Date.parse(job.completedAt) + KEPT_AFTER_COMPLETION_MS;
        if (until > now && !(known?.until > until)) byProperty.set(job.propertyId, { until });
      }
    }
  }
  return byProperty;
}

/** Door codes by property: fetched once an Accept is confirmed, kept encrypted, and purged. */
export async function openAccessVault({ engine, storage, cipher, clock, onBug }) {
  const key = accessKey(engine.userId);
  const lock = createLock();
  const sealed = await storage.getItem(key);
  // If the key is gone, as after a reinstall, the secrets are simply fetched again.
  const opened = sealed && parsed(await cipher.open(sealed).catch(() => null));
  const { publish, silence, ...observable } = createObservable({ access: opened || {} });
  const held = () => observable.snapshot().access;
  const entitled = () => entitlements(engine.snapshot().lists, clock.now());
  let unsaved = Boolean(sealed) && !opened;

  /** Stores `fresh`, and drops whatever she may no longer hold. */
  const store = (fresh = {}) =>
    lock.run(async () => {
      const allowed = entitled();
      const all = Object.entries({ ...held(), ...fresh });
      const kept = all.filter(([propertyId]) => allowed.has(propertyId));
      if (!unsaved && kept.length === all.length && Object.keys(fresh).length === 0) return;
      publish({ access: Object.fromEntries(kept) });
      unsaved = true;
      if (kept.length === 0) await storage.removeItem(key);
      else {
        const text = await cipher.seal(JSON.stringify(held()));
        await engine.makingRoom(() => storage.setItem(key, text));
      }
      unsaved = false;
    });

  // Apart from fetching, so that a purge never waits for the network.
  const purging = createPump(
    clock,
    async () => {
      await store();
      const ends = [...entitled()]
        .filter(([id, { until }]) => until && held()[id])
        .map(([, { until }]) => until);
      return ends.length > 0
        ? Math.min(Math.min(...ends) - clock.now(), KEPT_AFTER_COMPLETION_MS)
        : undefined;
    },
    onBug,
  );

  const fetching = createPump(
    clock,
    async () => {
      const stale = [...entitled()]
        .filter(
          ([id, { job, version }]) => job && (!held()[id] || held()[id].accessVersion < version),
        )
        .map(([, { job }]) => job);
      for (const job of stale.sort(byFields('start'))) {
        const { status, body } = await fetchAccess(engine.link.request, job);
        if (status === 200) await store({ [body.propertyId]: body });
      }
    },
    onBug,
  );

  const watched = ({ lists }) =>
    Object.values(lists).flatMap(({ jobs, properties }) => [jobs, properties]);
  let last = watched(engine.snapshot());
  engine.subscribe((snapshot) => {
    const now = watched(snapshot);
    if (now.length === last.length && now.every((list, at) => list === last[at])) return;
    last = now;
    purging.nudge();
    fetching.nudge();
  });

  return {
    ...observable,
    sync: () => Promise.all([purging.hurry(), fetching.hurry()]),
    stop() {
      silence();
      [purging, fetching].forEach((pump) => pump.stop());
      return lock.close();
    },
  };
}
