import { declineForm } from '../../../rules/jobs';
import useWords from '../../hooks/view/useWords';
import TextPrompt from './TextPrompt';

const QUICK_REASONS = ['ill', 'otherJob', 'noTransport'];

export default function DeclineDialog({ job, ...props }) {
  const { t, format } = useWords();
  return (
    <TextPrompt
      title={t('answer.declineTitle')}
      about={`${job.propertyName} · ${format.moment(job.start)}`}
      schema={declineForm}
      suggestions={QUICK_REASONS.map((reason) => t(`answer.${reason}`))}
      confirm={{ label: t('answer.decline'), color: 'danger' }}
      {...props}
    />
  );
}
