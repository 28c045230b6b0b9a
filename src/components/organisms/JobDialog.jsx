import { joined } from '../../helpers/wording';
import useI18n from '../../hooks/view/useI18n';
import ConfirmDialog from './ConfirmDialog';
import ReasonDialog from './ReasonDialog';

/** The dialog that `useJobActions` asks for. */
export default function JobDialog(props) {
  const { t, format } = useI18n();
  const { name, job, onConfirm, onClose } = props;
  if (name === 'decline' || name === 'release') return <ReasonDialog {...props} />;
  return (
    <ConfirmDialog
      {...t(`ask.${name}`, { returnObjects: true })}
      about={joined([job.propertyName, format.moment(job.start)])}
      color="primary"
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
