import useI18n from '../../hooks/view/useI18n';
import AnswerButtons from '../molecules/AnswerButtons';
import AnswerStatus from '../molecules/AnswerStatus';
import StatusLine from '../molecules/StatusLine';
import TermChanges from '../molecules/TermChanges';

/** The card already says what her latest write was. Otherwise its line must name it. */
const isShown = (job, { action, cause }) =>
  !cause && (action === 'release' ? Boolean(job.releaseReason) : action === job.status);

/** What she should know before she answers a job, her answer, and where that stands. */
export default function JobAnswer({ answer, actions }) {
  const { t } = useI18n();
  const { job, overdue, clashes, termsBefore, delivery } = answer;
  return (
    <>
      {termsBefore && <TermChanges before={termsBefore} after={job} />}
      {overdue && <StatusLine text={t('schedule.overdue')} />}
      {clashes && <StatusLine text={t('schedule.overlap')} />}
      {job.releaseReason && (
        <StatusLine
          text={t('release.asked', { reason: job.releaseReason })}
          detail={t('release.stillHers')}
        />
      )}
      {delivery && (
        <AnswerStatus
          delivery={delivery}
          named={!isShown(job, delivery)}
          outboxActions={actions.outboxActions}
        />
      )}
      {job.status === 'pending' && <AnswerButtons job={job} jobActions={actions.jobActions} />}
    </>
  );
}
