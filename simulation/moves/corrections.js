import {
  canEdit,
  canUndo,
  COMPANY_LOST,
  isStuck,
  isWaiting,
} from '../../src/services/sync/outbox/items.js';
import { KINDS } from '../../src/services/sync/outbox/kinds/index.js';
import { nth, phone, pick, rowsOn } from './choices.js';

const textFieldOf = ({ kind, payload }) =>
  Object.keys(KINDS[kind].textForm?.(payload)?.fields ?? {})[0];

/** Runs a change that may take these away, and may move a chip back. Gives those that it did take. */
async function giveUp({ queues, answers }, device, going, work) {
  queues.giveUp(going);
  going.map(answers.tapOf).filter(Boolean).forEach(answers.forgetChip);
  device.isCorrecting = true;
  const { value, error } = await device.do(work);
  device.isCorrecting = false;
  if (error || value === 'died' || !device.engine()) return [];
  const left = [...device.items(), ...device.photos()];
  queues.keep(left);
  return going.filter(({ id }) => !left.some((it) => it.id === id));
}

const onItem = (weight, isAllowed, move) => [
  weight,
  { phone, pick },
  (world, device, { pick: at }) => {
    const item = nth(
      device.items().filter((it) => it.kind !== COMPANY_LOST && isAllowed(it)),
      at,
    );
    return (
      item &&
      move(world, device, item, world.queues.withDependents(item, device.engine().snapshot()))
    );
  },
];

/** An edited answer is another tap to the model, since it goes under another id. */
function retap({ answers }, item, reason) {
  const { phoneName, userId, jobId, companyId, offerId, shownStatus, at, status, place } =
    answers.tapOf(item);
  const same = { phoneName, userId, jobId, companyId, offerId, shownStatus, at, status };
  return answers.addTap({ ...same, reason, place: item.refusal ? undefined : place }).number;
}

export const CORRECTIONS = {
  undo: onItem(6, canUndo, async (world, device, item, going) => {
    const gone = await giveUp(world, device, going, () => device.engine().undo(item.slot));
    for (const tap of gone.filter(canUndo).map(world.answers.tapOf)) if (tap) tap.takenBack = true;
  }),
  discard: onItem(3, isStuck, (world, device, item, going) =>
    giveUp(world, device, going, () => device.engine().discard(item.slot)),
  ),
  retry: onItem(1, isStuck, (world, device, item) => void device.engine().retry(item.slot)),
  dismissRestore: [
    1,
    { phone },
    (world, device) => device.engine() && device.do(device.engine().dismissRestore),
  ],
  dismiss: onItem(
    3,
    (item) => !isWaiting(item),
    (world, device, item, going) =>
      giveUp(world, device, going, () => device.engine().dismiss([item.slot])),
  ),
  edit: onItem(
    4,
    (item) => canEdit(item) && textFieldOf(item),
    async (world, device, item, going) => {
      const text = `Edited at ${world.timeline.now()}`;
      const tap = world.answers.tapOf(item) && retap(world, item, text);
      // Later versions of a note or a block are rewritten too.
      const versions = device
        .items()
        .filter(({ payload }) => payload?.id && payload.id === item.payload.id);
      const replaced = [...going.filter(({ slot }) => slot), ...versions];
      const gone = await giveUp(world, device, replaced, () =>
        device.engine().edit(item.slot, { [textFieldOf(item)]: text, tap }),
      );
      const note =
        gone.length > 0 &&
        KINDS[item.kind].collection === 'notes' &&
        rowsOn(device, 'notes').find(({ id }) => id === item.payload.id);
      if (note && !item.refusal)
        world.check(note.text === text, 'her newest text was overwritten', note);
    },
  ),
  discardPhoto: [
    1,
    { phone, pick },
    (world, device, { pick: at }) => {
      const photo = nth(device.photos(), at);
      return (
        photo && giveUp(world, device, [photo], () => device.services().photos.discard(photo.id))
      );
    },
  ],
  sendNow: [
    1,
    { phone },
    (world, device) => {
      device.services()?.sync();
      device
        .services()
        ?.photos.retryAll()
        .catch(() => {});
    },
  ],
};
