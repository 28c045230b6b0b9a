import { declineForm } from '../../../rules/jobs';
import useI18n from '../../hooks/view/useI18n';
import TextDialog from './TextDialog';

const QUICK_REASONS = ['ill', 'otherJob', 'noTransport'];

export default function DeclineDialog({ job, ...props }) {
  const { t, format } = useI18n();
  return (
    <TextDialog
      title={t('answer.declineTitle')}
      about={`${job.propertyName} · ${format.moment(job.start)}`}
      schema={declineForm}
      suggestions={QUICK_REASONS.map((reason) => t(`answer.${reason}`))}
      confirm={{ label: t('answer.decline'), color: 'danger' }}
      {...props}
    />
  );
}
