import { draftRecords } from '../storage/draftRecords.js';
import { createLock } from '../tasks/lock.js';

const KEPT_MS = 30 * 24 * 3_600_000;

/** The app can be killed after a record was queued and before its draft was removed. */
const wasSent = ({ id }, { items, lists }) =>
  items.some(({ payload }) => payload?.id === id) ||
  Object.values(lists).some((company) => Object.values(company).some(({ byId }) => byId.has(id)));

/**
 * What she has entered in forms and not sent, kept for 30 days. `onChange` gets the drafts by name,
 * each `{id, values}`, where `id` is the one that its record is to have.
 */
export async function openDrafts({ userId, storage, services, clock, onChange }) {
  const records = draftRecords(storage, userId);
  const lock = createLock();
  const drafts = new Map();
  const show = () => onChange(Object.fromEntries(drafts));

  for (const [name, draft] of await records.load()) {
    const isLive = clock.now() - draft?.savedAt < KEPT_MS && !wasSent(draft, services.snapshot());
    if (isLive) drafts.set(name, draft);
    else await records.remove(name);
  }
  show();

  function store(name) {
    show();
    const write = () =>
      drafts.has(name) ? records.save(name, drafts.get(name)) : records.remove(name);
    return lock.run(() => services.engine.makingRoom(write));
  }

  return {
    save(name, { id, values }) {
      drafts.set(name, { id, values, savedAt: clock.now() });
      return store(name);
    },
    remove: async (name) => drafts.delete(name) && store(name),
  };
}
