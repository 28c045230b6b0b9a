import StripedCard from '../../../components/atoms/StripedCard';
import CardFace from '../../../components/molecules/CardFace';
import FactRow from '../../../components/molecules/FactRow';
import AnswerDialogs from '../../../components/organisms/AnswerDialogs';
import JobAnswer from '../../../components/organisms/JobAnswer';
import useWords from '../../../hooks/view/useWords';
import useAnswering from '../../../hooks/useAnswering';

export default function JobHeader({ answer, children }) {
  const { t, format } = useWords();
  const { actions, dialog } = useAnswering();
  const { job } = answer;
  return (
    <StripedCard status={job.status} role="group" aria-label={t('job.title')}>
      <CardFace
        title={job.propertyName}
        status={job.status}
        detail={format.shortDay(job.day)}
        corner={format.span(job)}
      />
      <FactRow label={t('job.type')} value={t(`jobType.${job.type}`)} />
      <FactRow label={t('job.pay')} value={job.payCents && format.money(job.payCents)} />
      <FactRow label={t('labels.declineReason')} value={job.declineReason} />
      <FactRow label={t('job.started')} value={job.startedAt && format.moment(job.startedAt)} />
      <FactRow
        label={t('job.completed')}
        value={job.completedAt && format.moment(job.completedAt)}
      />
      <JobAnswer {...answer} actions={actions} />
      {children}
      <AnswerDialogs {...dialog} />
    </StripedCard>
  );
}
