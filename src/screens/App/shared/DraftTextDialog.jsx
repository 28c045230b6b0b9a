import { noteForm } from '../../../../rules/notes';
import TextDialog from '../../../components/organisms/TextDialog';
import { useDraft } from '../../../hooks/useDraft';

/** Asks for a note or a comment, whose text outlives a restart. `onSave` gets it with a new record's `id`. */
export default function DraftTextDialog({
  name,
  title,
  about,
  label,
  initialText = '',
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
      initialText={initialText}
      draftText={draft.values?.text || undefined}
      confirm={{ label }}
      onChangeText={(text) =>
        text.trim() && text !== initialText ? draft.save({ text }) : draft.remove()
      }
      onSave={({ text }) => onSave({ id: draft.id, text })}
      onClose={close}
    />
  );
}
