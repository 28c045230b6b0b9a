import { View } from 'react-native';
import AppButton from '../../../components/atoms/AppButton';
import AppText from '../../../components/atoms/AppText';
import ErrorLine from '../../../components/molecules/ErrorLine';
import Thumbnail from '../../../components/molecules/Thumbnail';
import { useShotUri } from '../../../hooks/useCamera';
import useI18n from '../../../hooks/view/useI18n';
import useReveal from '../../../hooks/view/useReveal';
import { layout } from '../../../styles';
import PhotoButtons from './PhotoButtons';

function Shot({ id, onRemove }) {
  const { t } = useI18n();
  return (
    <View style={layout.tile}>
      <Thumbnail url={useShotUri(id)} label={t('photos.one')} />
      <AppButton
        mode="plain"
        color="danger"
        icon="remove"
        label={t('common.remove')}
        onPress={onRemove}
      />
    </View>
  );
}

/** A form's photos. Its value is their ids; they join the queue when the form is sent. */
export default function PhotoField({ label, max, value, onChange, onPreparing, error, revealOn }) {
  const field = useReveal(revealOn);
  return (
    <View ref={field} style={layout.stack}>
      <AppText variant="strong">{label}</AppText>
      {error && <ErrorLine text={error} />}
      {value.length > 0 && (
        <View style={layout.tiles}>
          {value.map((id) => (
            <Shot key={id} id={id} onRemove={() => onChange(value.filter((it) => it !== id))} />
          ))}
        </View>
      )}
      {value.length < max && (
        <PhotoButtons onPhoto={(id) => onChange((ids) => [...ids, id])} onPreparing={onPreparing} />
      )}
    </View>
  );
}
