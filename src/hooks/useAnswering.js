import { useMemo, useState } from 'react';
import { useSyncStore } from '../stores/syncStore';
import { attempt, queueWrite } from './attempt';
import { blocksInForce } from './useAgenda';

/** Echoes the version on her screen, which is how the server knows what she was answering. */
export const queueStep = (job, status, more) =>
  queueWrite(job, 'step', { jobId: job.id, status, updatedAt: job.updatedAt, ...more });

const isOnBlockedDay = ({ companyId, day }) =>
  blocksInForce(useSyncStore.getState().lists[companyId]).some(({ date }) => date === day);

/**
 * What she can do to a job, an outbox entry or a queued photo. Whatever needs a dialog becomes `asking`, which
 * holds the job as it was when she tapped. `actions` never changes, so cards can be memoised.
 */
export default function useAnswering() {
  const [asking, setAsking] = useState();
  const actions = useMemo(
    () => ({
      accept(job) {
        const go = () => queueStep(job, 'accepted');
        return isOnBlockedDay(job) ? setAsking({ about: 'unblock', go }) : go();
      },
      decline: (job) =>
        setAsking({ about: 'decline', job, go: (reason) => queueStep(job, 'declined', reason) }),
      undo: ({ slot }) => attempt(({ engine }) => engine.undo(slot)),
      edit: (entry) =>
        setAsking({
          about: 'edit',
          entry,
          go: (text) => attempt(({ engine }) => engine.edit(entry.slot, text)),
        }),
      discard: ({ slot }) =>
        setAsking({ about: 'discard', go: () => attempt(({ engine }) => engine.discard(slot)) }),
      retryPhoto: ({ id }) => attempt(({ photos }) => photos.retry(id)),
      discardPhoto: ({ id }) =>
        setAsking({ about: 'discardPhoto', go: () => attempt(({ photos }) => photos.discard(id)) }),
      dismiss: ({ slots }) => attempt(({ engine }) => engine.dismiss(slots)),
    }),
    [],
  );
  return { actions, dialog: { asking, onClose: () => setAsking(undefined) } };
}
