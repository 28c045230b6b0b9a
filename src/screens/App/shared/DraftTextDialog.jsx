import { noteForm } from '../../../../rules/notes';
import TextDialog from '../../../components/organisms/TextDialog';
import { useDraft } from '../../../hooks/useDraft';

/** Asks for a note or a comment, whose text outlives a restart. `onSave` gets it with a new record's `id`. */
export default function DraftTextDialog({
  name,
  title,
  about,
  label,
  initialText,
  onSave,
  onClose,
}) {
  const draft = useDraft(name);
  function close() {
    draft.remove();
    onClose();
  }
  return (
    <TextDialog
      title={title}
      about={about}
      schema={noteForm}
      initialText={draft.values?.text ?? initialText}
      confirm={{ label }}
      onChangeText={(text) => draft.save({ text })}
      onSave={({ text }) => onSave({ id: draft.id, text })}
      onClose={close}
    />
  );
}
