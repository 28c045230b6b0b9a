import { useContext } from 'react';
import StripedCard from '../../../components/atoms/StripedCard';
import CardSummary from '../../../components/molecules/CardSummary';
import DetailRow from '../../../components/molecules/DetailRow';
import JobAnswer from '../../../components/organisms/JobAnswer';
import SteadyCard from '../../../components/organisms/SteadyCard';
import { ActionsContext } from '../../../core/ActionsContext';
import useI18n from '../../../hooks/view/useI18n';

/** A new offer can put Accept where Start was, so she is first asked to look at it. */
export default function JobHeader({ answer, children }) {
  const { t, format } = useI18n();
  const actions = useContext(ActionsContext);
  const { job } = answer;
  return (
    <SteadyCard job={job} delivery={answer.delivery}>
      <StripedCard status={job.status} role="group" aria-label={t('job.title')}>
        <CardSummary title={job.propertyName} status={job.status} detail={format.dayAndSpan(job)} />
        <DetailRow label={t('job.type')} value={t(`jobType.${job.type}`)} />
        <DetailRow label={t('job.pay')} value={job.payCents && format.money(job.payCents)} />
        <DetailRow label={t('labels.declineReason')} value={job.declineReason} />
        <DetailRow label={t('job.started')} value={job.startedAt && format.moment(job.startedAt)} />
        <DetailRow
          label={t('job.completed')}
          value={job.completedAt && format.moment(job.completedAt)}
        />
        <JobAnswer answer={answer} actions={actions} />
        {children}
      </StripedCard>
    </SteadyCard>
  );
}
