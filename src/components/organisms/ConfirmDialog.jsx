import AppDialog from '../atoms/AppDialog';
import AppText from '../atoms/AppText';

/** Asks before something that cannot be taken back. */
export default function ConfirmDialog({
  title,
  about,
  text,
  children,
  label,
  color = 'danger',
  onConfirm,
  onClose,
}) {
  function confirm() {
    onClose();
    onConfirm();
  }
  return (
    <AppDialog title={title} onCancel={onClose} confirm={{ label, color, onPress: confirm }}>
      {about && <AppText color="muted">{about}</AppText>}
      {text && <AppText>{text}</AppText>}
      {children}
    </AppDialog>
  );
}
