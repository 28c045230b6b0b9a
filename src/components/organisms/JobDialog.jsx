import useI18n from '../../hooks/view/useI18n';
import ConfirmDialog from './ConfirmDialog';
import ReasonDialog from './ReasonDialog';

/** The dialog that `useJobActions` asks for. */
export default function JobDialog({ name, job, onConfirm, onClose }) {
  const { t, format } = useI18n();
  const about = `${job.propertyName} · ${format.moment(job.start)}`;
  if (name === 'decline' || name === 'release')
    return <ReasonDialog purpose={name} about={about} onSave={onConfirm} onClose={onClose} />;
  return (
    <ConfirmDialog
      title={t(`ask.${name}.title`)}
      about={about}
      text={t(`ask.${name}.text`)}
      label={t(`ask.${name}.label`)}
      color="primary"
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
