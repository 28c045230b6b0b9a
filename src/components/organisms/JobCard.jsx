import useWords from '../../hooks/view/useWords';
import Copy from '../atoms/Copy';
import StripedCard from '../atoms/StripedCard';
import CardFace from '../molecules/CardFace';
import JobAnswer from './JobAnswer';

export default function JobCard({ onOpen, ...answer }) {
  const { t, format } = useWords();
  const { job } = answer;
  const type = t(`jobType.${job.type}`);
  return (
    <StripedCard status={job.status} role="group" aria-label={job.propertyName}>
      <CardFace
        title={job.propertyName}
        status={job.status}
        detail={job.payCents ? `${type} · ${format.money(job.payCents)}` : type}
        corner={format.span(job)}
        onPress={() => onOpen(job)}
      />
      {job.status === 'declined' && <Copy color="muted">{job.declineReason}</Copy>}
      <JobAnswer {...answer} />
    </StripedCard>
  );
}
