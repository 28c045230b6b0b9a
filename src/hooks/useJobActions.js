import i18next from 'i18next';
import { useMemo, useState } from 'react';
import { touchesDay } from '../../rules/jobs';
import { termsOf } from '../../rules/offers';
import { companyDayOf } from '../../rules/offsets';
import { showFailure, showMessage } from '../helpers/toast';
import { isAnswered, refusedReasonOf } from '../stores/selectors/delivery';
import { useSyncStore } from '../stores/syncStore';
import { attempt, writeAbout } from './attempt';
import { blocksInForce } from './useAgenda';
import { membershipOf } from './useCompanies';

/**
 * Names the offer on her screen, so that her answer counts only for those terms. The label keeps
 * them, to show beside the new ones if the office has changed them meanwhile.
 */
function queueAnswer(job, kind, details) {
  const { id: jobId, offerId, updatedAt } = job;
  const write = writeAbout(job, kind, { jobId, offerId, updatedAt, ...details });
  const label = [...write.label, termsOf(job)];
  return attempt(({ engine }) => engine.enqueue({ ...write, label }));
}

const queueStep = (job, status, details) => queueAnswer(job, 'step', { status, ...details });

const findJob = ({ lists }, companyId, jobId) => lists[companyId]?.jobs.byId.get(jobId);

const isOnBlockedDay = (job) =>
  blocksInForce(useSyncStore.getState().lists[job.companyId]).some(({ date }) =>
    touchesDay(job, date),
  );

const isToday = (job) => touchesDay(job, companyDayOf(Date.now(), membershipOf(job)));

function createActions(ask) {
  const askReason = (name, job, action, onConfirm) =>
    ask({ name, job, onConfirm, reason: refusedReasonOf(job, action, useSyncStore.getState()) });
  const actions = {
    accept(job) {
      const accept = () => queueStep(job, 'accepted');
      return isOnBlockedDay(job) ? ask({ name: 'unblock', job, onConfirm: accept }) : accept();
    },
    decline: (job) =>
      askReason('decline', job, 'declined', (shown, text) => queueStep(shown, 'declined', text)),
    release: (job) =>
      askReason('release', job, 'release', (shown, text) => queueAnswer(shown, 'release', text)),
    takeBackRelease: (job) => queueAnswer(job, 'releaseWithdrawn'),
    start(job) {
      const start = () => queueStep(job, 'in_progress');
      return isToday(job) ? start() : ask({ name: 'start', job, onConfirm: start });
    },
    complete: (job, photoIds) => queueStep(job, 'completed', { photoIds }),

    /** For a notification's button, whose `answer` is `accept` or `decline`. Its offer may be out of date. */
    answerOffer({ companyId, jobId, offerId, answer }) {
      const job = findJob(useSyncStore.getState(), companyId, jobId);
      if (job && isAnswered(job)) return showMessage(i18next.t('answer.answered'));
      if (job?.status === 'pending' && job.offerId === offerId) return actions[answer](job);
      showFailure(i18next.t('answer.offerChanged'));
    },
  };
  return actions;
}

/**
 * Her steps on a job. One that needs a dialog sets `dialog`, for JobDialog: `job` is as it was when
 * she tapped, and `jobNow` as it is. `actions` never changes, so cards can be memoised.
 */
export default function useJobActions() {
  const [question, ask] = useState();
  const actions = useMemo(() => createActions(ask), []);
  const jobNow = useSyncStore(
    (state) => question && findJob(state, question.job.companyId, question.job.id),
  );
  return { actions, dialog: question && { ...question, jobNow, onClose: () => ask(undefined) } };
}
