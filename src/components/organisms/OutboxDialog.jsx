import { joined, titleOf, writeName } from '../../helpers/wording';
import useI18n from '../../hooks/view/useI18n';
import AppText from '../atoms/AppText';
import ConfirmDialog from './ConfirmDialog';
import TextDialog from './TextDialog';

/** The dialog that `useOutboxActions` asks for. `losses` is what goes along with the write. */
export default function OutboxDialog({ name, entry, losses, onConfirm, onClose }) {
  const i18n = useI18n();
  const { t } = i18n;
  if (name === 'edit') {
    return (
      <TextDialog
        title={t('common.edit')}
        about={titleOf(entry, i18n)}
        schema={entry.textForm}
        initialText={entry.text ?? ''}
        confirm={{ label: t('common.save') }}
        onSave={onConfirm}
        onClose={onClose}
      />
    );
  }
  const lines = [
    ...losses.entries.map((it) => joined([writeName(it, i18n), it.text])),
    losses.photoCount > 0 && t('ask.photos', { count: losses.photoCount }),
  ].filter(Boolean);
  return (
    <ConfirmDialog
      {...t(`ask.${name}`, { returnObjects: true })}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      {lines.length > 0 && <AppText variant="strong">{t('ask.alsoGoes')}</AppText>}
      {lines.map((line, at) => (
        <AppText key={at}>{`• ${line}`}</AppText>
      ))}
    </ConfirmDialog>
  );
}
