import { REQUEST_BACKOFF, retryDelay } from '../../tasks/backoff.js';
import { isStuck, STUCK_AFTER } from './items.js';

/**
 * Finds the write that is at fault when requests fail though the feed is answered. A failed batch
 * is quartered until a write fails alone, and three such failures in a row set that write aside.
 * The count is stored, so that it adds up over runs of the background task.
 */
export function createFailures({ outbox, clock, change, onRetryDue }) {
  // By item id, the timer that ends its wait.
  const waits = new Map();
  // Up to the item `lastSeq`, a batch holds no more than `limit` writes.
  let suspects;

  /** She may have discarded or edited the item since it was sent. */
  const update = ({ slot, id }, failures) =>
    change(async () => {
      const item = outbox.find(slot);
      if (item?.id !== id || item.failures === failures) return;
      // On a full disk the count lasts only as long as the app.
      await outbox.save([{ ...item, failures }]).catch(() => outbox.note(slot, { failures }));
    });

  function wait({ id }, retries, fault) {
    const ms = retryDelay(REQUEST_BACKOFF, retries, { ...fault, random: clock.random() });
    const end = () => {
      waits.delete(id);
      onRetryDue();
    };
    waits.set(id, clock.setTimeout(end, ms));
  }

  return {
    isRetryDue: (item) => isStuck(item) && !item.isBlocked && !waits.has(item.id),

    /** How many writes may go together, starting at this item. Nothing if any number may. */
    batchLimit(first) {
      if (first?.failures) return 1;
      return first?.seq <= suspects?.lastSeq ? suspects.limit : undefined;
    },

    /** These items failed in one request, and the feed did not. */
    async count(items, fault) {
      const [first] = items;
      if (items.length > 1) {
        suspects = { lastSeq: items.at(-1).seq, limit: Math.ceil(items.length / 4) };
        return;
      }
      const failures = (first.failures ?? 0) + 1;
      if (failures >= STUCK_AFTER) {
        suspects = undefined;
        wait(first, failures - STUCK_AFTER + 1, fault);
      }
      await update(first, failures);
    },

    /** The feed failed too, so these items are not to blame. */
    forget([first]) {
      suspects = undefined;
      return update(first, undefined);
    },

    endWaits() {
      waits.forEach((timer) => clock.clearTimeout(timer));
      waits.clear();
    },
  };
}
