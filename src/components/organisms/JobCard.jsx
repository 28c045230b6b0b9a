import useI18n from '../../hooks/view/useI18n';
import AppText from '../atoms/AppText';
import StripedCard from '../atoms/StripedCard';
import CardSummary from '../molecules/CardSummary';
import JobAnswer from './JobAnswer';

export default function JobCard({ onOpen, ...answer }) {
  const { t, format } = useI18n();
  const { job } = answer;
  const type = t(`jobType.${job.type}`);
  return (
    <StripedCard status={job.status} role="group" aria-label={job.propertyName}>
      <CardSummary
        title={job.propertyName}
        status={job.status}
        detail={job.payCents ? `${type} · ${format.money(job.payCents)}` : type}
        corner={format.span(job)}
        onPress={() => onOpen(job)}
      />
      {job.status === 'declined' && <AppText color="muted">{job.declineReason}</AppText>}
      <JobAnswer {...answer} />
    </StripedCard>
  );
}
