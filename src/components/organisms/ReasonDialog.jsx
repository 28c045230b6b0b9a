import { declineForm, releaseForm } from '../../../rules/jobs';
import useI18n from '../../hooks/view/useI18n';
import TextDialog from './TextDialog';

const QUICK_REASONS = ['ill', 'otherJob', 'noTransport'];
const PURPOSES = {
  decline: { schema: declineForm, title: 'answer.declineTitle', label: 'answer.decline' },
  release: { schema: releaseForm, title: 'release.title', label: 'release.send' },
};

/** Asks why she declines a job, or cannot make one that she accepted. */
export default function ReasonDialog({ purpose, about, onSave, onClose }) {
  const { t } = useI18n();
  const { schema, title, label } = PURPOSES[purpose];
  return (
    <TextDialog
      title={t(title)}
      about={about}
      schema={schema}
      suggestions={QUICK_REASONS.map((reason) => t(`answer.${reason}`))}
      confirm={{ label: t(label), color: 'danger' }}
      onSave={onSave}
      onClose={onClose}
    />
  );
}
