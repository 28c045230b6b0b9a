import StripedCard from '../../../components/atoms/StripedCard';
import CardSummary from '../../../components/molecules/CardSummary';
import DetailRow from '../../../components/molecules/DetailRow';
import JobAnswer from '../../../components/organisms/JobAnswer';
import JobDialog from '../../../components/organisms/JobDialog';
import OutboxDialog from '../../../components/organisms/OutboxDialog';
import useJobActions from '../../../hooks/useJobActions';
import useOutboxActions from '../../../hooks/useOutboxActions';
import useI18n from '../../../hooks/view/useI18n';

export default function JobHeader({ answer, children }) {
  const { t, format } = useI18n();
  const jobs = useJobActions();
  const outbox = useOutboxActions();
  const { job } = answer;
  return (
    <StripedCard status={job.status} role="group" aria-label={t('job.title')}>
      <CardSummary
        title={job.propertyName}
        status={job.status}
        detail={format.shortDay(job.day)}
        corner={format.span(job)}
      />
      <DetailRow label={t('job.type')} value={t(`jobType.${job.type}`)} />
      <DetailRow label={t('job.pay')} value={job.payCents && format.money(job.payCents)} />
      <DetailRow label={t('labels.declineReason')} value={job.declineReason} />
      <DetailRow label={t('job.started')} value={job.startedAt && format.moment(job.startedAt)} />
      <DetailRow
        label={t('job.completed')}
        value={job.completedAt && format.moment(job.completedAt)}
      />
      <JobAnswer {...answer} jobActions={jobs.actions} outboxActions={outbox.actions} />
      {children}
      {jobs.dialog && <JobDialog {...jobs.dialog} />}
      {outbox.dialog && <OutboxDialog {...outbox.dialog} />}
    </StripedCard>
  );
}
