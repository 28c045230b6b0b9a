import { useMemo, useState } from 'react';
import { touchesDay } from '../../rules/jobs';
import { companyDayOf } from '../../rules/offsets';
import { useSyncStore } from '../stores/syncStore';
import { attempt, queueWrite, writeAbout } from './attempt';
import { blocksInForce } from './useAgenda';
import { membershipOf } from './useCompanies';

/**
 * Echoes the version on her screen, which is how the server knows what she was answering. The label
 * keeps that version's terms, to show beside the new ones should the office have changed them.
 */
function queueStep(job, status, details) {
  const { id: jobId, updatedAt, propertyName, type, day, start, end, payCents } = job;
  const write = writeAbout(job, 'step', { jobId, status, updatedAt, ...details });
  const label = [...write.label, { propertyName, type, day, start, end, payCents }];
  return attempt(({ engine }) => engine.enqueue({ ...write, label }));
}

const queueRelease = (job, { reason }) =>
  queueWrite(job, 'release', { jobId: job.id, reason, updatedAt: job.updatedAt });

const isOnBlockedDay = (job) =>
  blocksInForce(useSyncStore.getState().lists[job.companyId]).some(({ date }) =>
    touchesDay(job, date),
  );

const isToday = (job) => touchesDay(job, companyDayOf(Date.now(), membershipOf(job)));

/**
 * Her steps on a job. One that needs a dialog sets `dialog`, for JobDialog, with the job as it was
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
      release: (job) => ask('release', job, (reason) => queueRelease(job, reason)),
      start(job) {
        const start = () => queueStep(job, 'in_progress');
        return isToday(job) ? start() : ask('start', job, start);
      },
      complete: (job, photoIds) => queueStep(job, 'completed', { photoIds }),
    };
  }, []);
  return { actions, dialog };
}
