import useI18n from '../../hooks/view/useI18n';
import AppText from '../atoms/AppText';
import StripedCard from '../atoms/StripedCard';
import CardSummary from '../molecules/CardSummary';
import JobAnswer from './JobAnswer';

/** `showsDay` is for a list that runs across days. */
export default function JobCard({ answer, actions, showsDay, onOpen }) {
  const { t, format } = useI18n();
  const { job, address } = answer;
  const type = t(`jobType.${job.type}`);
  return (
    <StripedCard status={job.status} role="group" aria-label={job.propertyName}>
      <CardSummary
        title={job.propertyName}
        subtitle={address}
        status={job.status}
        detail={job.payCents ? `${type} · ${format.money(job.payCents)}` : type}
        corner={showsDay ? format.dayAndSpan(job) : format.span(job)}
        onPress={onOpen}
      />
      {job.status === 'declined' && <AppText color="muted">{job.declineReason}</AppText>}
      <JobAnswer answer={answer} actions={actions} />
    </StripedCard>
  );
}
