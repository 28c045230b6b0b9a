import { COMPANY_LOST, isWaiting } from '../../src/services/sync/outbox/items.js';

const STEP_BEFORE = { in_progress: 'accepted', completed: 'in_progress' };
const NEW_RECORDS = ['note', 'supply', 'extra', 'incident', 'ticket'];

/** Whether `later` cannot succeed without `item`, worked out without the kinds' own declarations. */
function needs(later, item) {
  const [{ jobId, status, ticketId, id, parentId }, made] = [later.payload, item.payload];
  if (item.kind !== 'step')
    return NEW_RECORDS.includes(item.kind) && [ticketId, id, parentId].includes(made.id);
  const before = later.kind.startsWith('release')
    ? 'accepted'
    : later.kind === 'step' && STEP_BEFORE[status];
  return jobId === made.jobId && before === made.status;
}

const isLaterAnswer = ({ kind, seq, payload }, item) =>
  kind === 'step' &&
  seq > item.seq &&
  payload.jobId === item.payload.jobId &&
  !STEP_BEFORE[payload.status];

/** A later write on the same record, with an outcome of its own, takes the place of these refused ones. */
const REPEATED_BY = {
  ticketDone: ['ticketDone'],
  block: ['block', 'unblock'],
  unblock: ['block', 'unblock'],
  noteEdit: ['noteEdit', 'noteDelete'],
};

const repeats = ({ kind, seq, payload }, item) =>
  REPEATED_BY[item.kind]?.includes(kind) &&
  seq > item.seq &&
  (payload.id ?? payload.ticketId) === (item.payload.id ?? item.payload.ticketId);

/** Follows every write and photo that a phone has shown: none may leave it without a word. */
export function watchQueues(check) {
  const delivered = new Set();
  const answered = new Set();
  const givenUp = new Set();
  const shown = new Map();
  let wasRestored = false;

  return {
    onArrival({ id, status }) {
      answered.add(id);
      if (status < 300) delivered.add(id);
    },
    /** A restore can lose the record that a photo was waiting for. */
    onRestore: () => (wasRestored = true),

    /** She is about to give up these writes or photos, or to replace them by editing. */
    giveUp: (gone) => gone.forEach(({ id }) => givenUp.add(id)),
    /** These writes turned out to stay, and are watched again. A photo that stays must still arrive. */
    keep: (left) => left.forEach(({ id, slot }) => slot && givenUp.delete(id)),

    /** An item with the writes and photos that may go with it. */
    withDependents(first, { items, photos }) {
      const going = [first];
      for (const item of items.filter(({ seq, payload }) => payload && seq > first.seq))
        if (going.some((it) => needs(item, it))) going.push(item);
      return [...going, ...photos.filter(({ parentId }) => parentId === first.payload.id)];
    },

    onScreen(phone, user, { items, photos }) {
      const now = [...items.filter(({ kind }) => kind !== COMPANY_LOST), ...photos];
      const before = shown.get(phone.name + user.id) ?? [];
      for (const one of before.filter(({ id }) => !now.some((it) => it.id === id))) {
        const isAnsweredAgain =
          (one.refusal || answered.has(one.id)) &&
          before.some((it) => isLaterAnswer(it, one) && delivered.has(it.id));
        const isAccounted =
          delivered.has(one.id) ||
          givenUp.has(one.id) ||
          isAnsweredAgain ||
          (one.kind === 'noteRead' && answered.has(one.id)) ||
          before.some((it) => repeats(it, one) && answered.has(it.id)) ||
          (wasRestored && one.hasNewParent);
        check(isAccounted, 'something that she queued vanished', one);
      }
      shown.set(phone.name + user.id, now);
    },

    /** Once everything has settled, only refusals remain, and the photos that wait with one. */
    judge(phone) {
      check(!phone.items().some(isWaiting), 'the queue did not empty', phone.items());
      for (const photo of phone.photos()) {
        const parent = phone.items().find(({ payload }) => payload?.id === photo.parentId);
        const isOrphan =
          photo.failure?.code === 'not_found' && givenUp.has(photo.id) && !wasRestored;
        check(!isOrphan, 'a photo outlived the record that she gave up', photo);
        const hasCompany = photo.companyId in phone.services().snapshot().lists;
        check(photo.failure || parent || !hasCompany, 'a photo was never sent', photo);
      }
    },
  };
}
