import { StyleSheet, View } from 'react-native';
import { areaName } from '../../helpers/areaName';
import useI18n from '../../hooks/view/useI18n';
import { layout } from '../../styles';
import AppButton from '../atoms/AppButton';
import AppText from '../atoms/AppText';
import Picture from '../atoms/Picture';
import StatusLine from './StatusLine';

const WAITING = { icon: 'waiting', color: 'secondary' };
const LOOKS = {
  queued: WAITING,
  held: WAITING,
  wifi: { icon: 'wifi', color: 'secondary' },
  uploading: { icon: 'uploading', color: 'secondary' },
  uploaded: { icon: 'sent', color: 'success' },
};

/** A photo with its area and where its upload stands. One that failed takes a row, to say why. */
export default function PhotoTile({ photo, actions }) {
  const { t, explain } = useI18n();
  const { uri, area, uploadState, failure } = photo;
  const name = area && areaName(t, area);
  return (
    <View style={failure ? styles.wide : layout.tile}>
      <Picture
        url={uri}
        label={name || t('photos.one')}
        style={[layout.picture, failure && styles.small]}
      />
      <View style={[styles.words, failure && layout.fill]}>
        {Boolean(name) && <AppText variant="smallStrong">{name}</AppText>}
        <StatusLine
          {...LOOKS[uploadState]}
          text={t(`upload.${uploadState}`)}
          detail={failure && explain(failure)}
        />
        {failure && (
          <View style={layout.wrap}>
            <AppButton
              mode="outlined"
              label={t('common.retry')}
              onPress={() => actions.retryPhoto(photo)}
            />
            <AppButton
              mode="plain"
              color="danger"
              label={t('common.discard')}
              onPress={() => actions.discardPhoto(photo)}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wide: { width: '100%', flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  small: { width: 72 },
  words: { gap: 4 },
});
