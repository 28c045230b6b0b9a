import { typeAndPay } from '../../helpers/wording';
import useI18n from '../../hooks/view/useI18n';
import { layout } from '../../styles';
import AppText from '../atoms/AppText';
import StripedCard from '../atoms/StripedCard';
import CardSummary from '../molecules/CardSummary';
import JobAnswer from './JobAnswer';

/** `showsDay` is for a list that runs across days. */
export default function JobCard({ answer, actions, showsDay, onOpen }) {
  const i18n = useI18n();
  const { job, address } = answer;
  return (
    <StripedCard status={job.status} role="group" aria-label={job.propertyName} style={layout.grow}>
      <CardSummary
        title={job.propertyName}
        subtitle={address}
        status={job.status}
        detail={typeAndPay(job, i18n)}
        corner={showsDay ? i18n.format.dayAndSpan(job) : i18n.format.span(job)}
        onPress={onOpen}
      />
      {job.status === 'declined' && <AppText variant="small">{job.declineReason}</AppText>}
      <JobAnswer answer={answer} actions={actions} />
    </StripedCard>
  );
}
