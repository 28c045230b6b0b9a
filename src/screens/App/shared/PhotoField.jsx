import { useState } from 'react';
import { View } from 'react-native';
import Copy from '../../../components/atoms/Copy';
import Picture from '../../../components/atoms/Picture';
import TapButton from '../../../components/atoms/TapButton';
import Remark from '../../../components/molecules/Remark';
import useWords from '../../../hooks/view/useWords';
import { layout } from '../../../styles';
import PhotoButtons from './PhotoButtons';

/** A form's photos. Its value is their ids; they join the queue when the form is sent. */
export default function PhotoField({ label, max, value, onChange, error }) {
  const { t } = useWords();
  const [uris, setUris] = useState({});
  function add({ id, uri }) {
    setUris((known) => ({ ...known, [id]: uri }));
    onChange((ids) => [...ids, id]);
  }
  return (
    <View style={layout.stack}>
      <Copy kind="strong">{label}</Copy>
      {value.length > 0 && (
        <View style={layout.tiles}>
          {value.map((id) => (
            <View key={id} style={layout.tile}>
              <Picture url={uris[id]} label={t('photos.one')} style={layout.picture} />
              <TapButton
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
      {error && <Remark text={error} />}
    </View>
  );
}
