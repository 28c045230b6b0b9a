import Copy from '../atoms/Copy';
import Prompt from '../atoms/Prompt';

/** Asks before something that cannot be taken back. */
export default function Question({ title, text, label, color = 'danger', onConfirm, onClose }) {
  function confirm() {
    onClose();
    onConfirm();
  }
  return (
    <Prompt title={title} onCancel={onClose} confirm={{ label, color, onPress: confirm }}>
      <Copy>{text}</Copy>
    </Prompt>
  );
}
