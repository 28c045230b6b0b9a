import { useMemo, useState } from 'react';
import { attempt, queueWrite } from './attempt';

/** Echoes the version on her screen, which is how the server knows what she was answering. */
export const queueStep = (job, status, more) =>
  queueWrite('step', { jobId: job.id, status, updatedAt: job.updatedAt, ...more }, job);

/**
 * What she can do to a job or an outbox entry. Whatever needs a dialog becomes `asking`, which
 * holds the job as it was when she tapped. `actions` never changes, so cards can be memoised.
 */
export default function useAnswering() {
  const [asking, setAsking] = useState();
  const actions = useMemo(
    () => ({
      accept: (job) => queueStep(job, 'accepted'),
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
      dismiss: ({ slots }) => attempt(({ engine }) => engine.dismiss(slots)),
    }),
    [],
  );
  return { actions, dialog: { asking, onClose: () => setAsking(undefined) } };
}
