import { StyleSheet, View } from 'react-native';
import { areaName } from '../../helpers/areas';
import useI18n from '../../hooks/view/useI18n';
import { layout } from '../../styles';
import AppButton from '../atoms/AppButton';
import AppText from '../atoms/AppText';
import StatusLine from './StatusLine';
import Thumbnail from './Thumbnail';

const WAITING = { icon: 'waiting', color: 'secondary' };
const LOOKS = {
  queued: WAITING,
  held: WAITING,
  wifi: { icon: 'wifi', color: 'secondary' },
  uploading: { icon: 'uploading', color: 'secondary' },
  uploaded: { icon: 'sent', color: 'success' },
};

/** A photo with its area and where its upload stands. One in trouble takes a row, to say why. */
export default function PhotoTile({ photo, actions }) {
  const { t, explain } = useI18n();
  const { uri, area, uploadState, attempts, failure, isStuck, isNotProof } = photo;
  const name = area && areaName(t, area);
  const state = uploadState === 'queued' && attempts > 0 ? 'retrying' : uploadState;
  const trouble =
    (failure && explain(failure)) ||
    (isStuck && t('upload.stuck')) ||
    (attempts > 0 && t('upload.attempts', { count: attempts }));
  return (
    <View style={trouble ? styles.wide : layout.tile}>
      <Thumbnail url={uri} label={name || t('photos.one')} style={trouble && styles.small} />
      <View style={[styles.words, trouble && layout.fill]}>
        {Boolean(name) && <AppText variant="smallStrong">{name}</AppText>}
        <StatusLine {...LOOKS[state]} text={t(`upload.${state}`)} detail={trouble} />
        {isNotProof && <StatusLine color="secondary" text={t('proof.notProof')} />}
        {state !== 'uploaded' && (
          <View style={layout.wrap}>
            {trouble && (
              <AppButton
                mode="outlined"
                label={t('common.retry')}
                onPress={() => actions.retryPhoto(photo)}
              />
            )}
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
