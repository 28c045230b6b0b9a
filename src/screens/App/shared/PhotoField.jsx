import { useState } from 'react';
import { View } from 'react-native';
import AppButton from '../../../components/atoms/AppButton';
import AppText from '../../../components/atoms/AppText';
import Picture from '../../../components/atoms/Picture';
import ErrorLine from '../../../components/molecules/ErrorLine';
import useI18n from '../../../hooks/view/useI18n';
import { layout } from '../../../styles';
import PhotoButtons from './PhotoButtons';

/** A form's photos. Its value is their ids; they join the queue when the form is sent. */
export default function PhotoField({ label, max, value, onChange, error }) {
  const { t } = useI18n();
  const [uris, setUris] = useState({});
  function add({ id, uri }) {
    setUris((known) => ({ ...known, [id]: uri }));
    onChange((ids) => [...ids, id]);
  }
  return (
    <View style={layout.stack}>
      <AppText variant="strong">{label}</AppText>
      {value.length > 0 && (
        <View style={layout.tiles}>
          {value.map((id) => (
            <View key={id} style={layout.tile}>
              <Picture url={uris[id]} label={t('photos.one')} style={layout.picture} />
              <AppButton
                mode="plain"
                color="danger"
                icon="remove"
                label={t('common.remove')}
                onPress={() => onChange(value.filter((it) => it !== id))}
              />
            </View>
          ))}
        </View>
      )}
      {value.length < max && <PhotoButtons onPhoto={add} />}
      {error && <ErrorLine text={error} />}
    </View>
  );
}
