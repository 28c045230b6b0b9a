import { readPicture } from '../api/pictures.js';
import { NotSaved } from '../storage/records.js';
import { createRetryingTask } from '../tasks/retryingTask.js';
import { wantedPictures } from './wanted.js';

const KEPT_BYTES_MAX = 50_000_000;

const watched = ({ lists, memberships }) => [
  memberships,
  ...Object.values(lists).flatMap(({ jobs, properties, catalog }) => [jobs, properties, catalog]),
];

/**
 * Keeps the wanted pictures in `files`, as many as fit `maxBytes`, and deletes all others. They are
 * fetched one at a time, after more urgent traffic. `onChange` gets each kept picture's URI by name.
 */
export async function keepPictures({
  services,
  files,
  clock,
  maxBytes = KEPT_BYTES_MAX,
  onChange,
  onBug,
}) {
  const { connection, engine, snapshot } = services;
  const onDisk = await files.list();
  const uris = new Map(onDisk.map(({ name, uri }) => [name, uri]));
  // A size outlives its file, so that a picture which did not fit is not fetched over and over.
  const sizes = new Map(onDisk.map(({ name, bytes }) => [name, bytes]));
  const refused = new Set();
  let stopped = false;
  const show = () => stopped || onChange(Object.fromEntries(uris));

  function fitting() {
    let total = 0;
    const wanted = [...wantedPictures(snapshot(), clock.now())];
    return new Map(wanted.filter(([name]) => (total += sizes.get(name) ?? 0) <= maxBytes));
  }

  async function purge() {
    const kept = fitting();
    for (const name of [...uris.keys()].filter((it) => !kept.has(it))) {
      await files.remove(name);
      uris.delete(name);
      show();
    }
  }

  async function fetchOne(name, { url, size }) {
    const { status, body } = await connection.request(readPicture(url, size));
    if (status !== 200) return void refused.add(name);
    const bytes = new Uint8Array(body);
    sizes.set(name, bytes.length);
    const uri = await files.save(name, bytes).catch((error) => Promise.reject(new NotSaved(error)));
    uris.set(name, uri);
    show();
    await purging.run();
  }

  const nextMissing = () => [...fitting()].find(([name]) => !uris.has(name) && !refused.has(name));

  async function fetchMissing() {
    while (connection.isReachable() && nextMissing()) {
      await engine.afterWritesAndFeed();
      const next = nextMissing();
      if (next) await fetchOne(...next);
    }
  }

  // Two tasks, so that a purge never waits for the network.
  const purging = createRetryingTask(clock, purge, onBug);
  const fetching = createRetryingTask(clock, fetchMissing, onBug);
  const runBoth = () => [purging, fetching].forEach((task) => task.run());

  const unsubscribe = services.subscribe((state, before) => {
    const [now, last] = [watched(state), watched(before)];
    const isSame = now.length === last.length && now.every((list, at) => list === last[at]);
    if (!isSame || state.reachable !== before.reachable) runBoth();
  });
  show();
  runBoth();

  return {
    /** Resolves when nothing more will be written. */
    async stop() {
      stopped = true;
      unsubscribe();
      [purging, fetching].forEach((task) => task.stop());
      await Promise.all([purging.idle(), fetching.idle()]);
    },
  };
}
