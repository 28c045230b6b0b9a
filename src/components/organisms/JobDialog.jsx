import useI18n from '../../hooks/view/useI18n';
import ConfirmDialog from './ConfirmDialog';
import DeclineDialog from './DeclineDialog';

/** The dialog that `useJobActions` asks for. */
export default function JobDialog({ name, job, onConfirm, onClose }) {
  const { t } = useI18n();
  if (name === 'decline') return <DeclineDialog job={job} onSave={onConfirm} onClose={onClose} />;
  const texts = t(`ask.${name}`, { returnObjects: true });
  return <ConfirmDialog {...texts} onConfirm={onConfirm} onClose={onClose} />;
}
