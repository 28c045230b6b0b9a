import useI18n from '../../hooks/view/useI18n';
import ConfirmDialog from './ConfirmDialog';
import TextDialog from './TextDialog';

/** The dialog that `useOutboxActions` asks for. */
export default function OutboxDialog({ name, entry, onConfirm, onClose }) {
  const { t } = useI18n();
  if (name === 'edit') {
    return (
      <TextDialog
        title={t('common.edit')}
        about={entry.title}
        schema={entry.textForm}
        initialText={entry.text ?? ''}
        confirm={{ label: t('common.save') }}
        onSave={onConfirm}
        onClose={onClose}
      />
    );
  }
  const texts = t(`ask.${name}`, { returnObjects: true });
  return <ConfirmDialog {...texts} onConfirm={onConfirm} onClose={onClose} />;
}
