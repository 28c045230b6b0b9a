import { useMemo, useState } from 'react';
import { useSyncStore } from '../stores/syncStore';
import { queueWrite } from './attempt';
import { blocksInForce } from './useAgenda';

/** Echoes the version on her screen, which is how the server knows what she was answering. */
export const queueStep = (job, status, more) =>
  queueWrite(job, 'step', { jobId: job.id, status, updatedAt: job.updatedAt, ...more });

const isOnBlockedDay = ({ companyId, day }) =>
  blocksInForce(useSyncStore.getState().lists[companyId]).some(({ date }) => date === day);

/**
 * Her answers to a job. One that needs a dialog sets `dialog`, for JobDialog, with the job as it was
 * when she tapped. `actions` never changes, so cards can be memoised.
 */
export default function useJobActions() {
  const [dialog, setDialog] = useState();
  const actions = useMemo(() => {
    const ask = (name, job, onConfirm) =>
      setDialog({ name, job, onConfirm, onClose: () => setDialog(undefined) });
    return {
      accept(job) {
        const accept = () => queueStep(job, 'accepted');
        return isOnBlockedDay(job) ? ask('unblock', job, accept) : accept();
      },
      decline: (job) => ask('decline', job, (reason) => queueStep(job, 'declined', reason)),
    };
  }, []);
  return { actions, dialog };
}
