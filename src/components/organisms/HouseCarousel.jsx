import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useI18n from '../../hooks/view/useI18n';
import useLoaded from '../../hooks/view/useLoaded';
import { layout } from '../../styles';
import AppText from '../atoms/AppText';
import IconButton from '../atoms/IconButton';
import Picture from '../atoms/Picture';
import PictureViewer from '../molecules/PictureViewer';

// The gesture and animation libraries are a third of the app's code, so the job shows first.
const loadFilm = () => import('../molecules/PhotoFilm');

/** House photos, turned by a swipe or by the arrows, and opened larger by a tap. */
export default function HouseCarousel({ urls }) {
  const { t } = useI18n();
  const { Component: Film } = useLoaded(loadFilm);
  const [wanted, setWanted] = useState(0);
  const [isOpen, setIsOpen] = useState(false);
  const shown = Math.min(wanted, urls.length - 1);
  const turn = (by) => setWanted((shown + by + urls.length) % urls.length);
  const labelOf = (at) => t('access.housePhoto', { number: at + 1 });
  const photos = urls.map((url, at) => (
    <Picture key={url} url={url} size="full" label={labelOf(at)} style={styles.photo} />
  ));

  return (
    <View>
      <View style={styles.window}>
        {Film ? (
          <Film shown={shown} onTurn={turn} onPress={() => setIsOpen(true)}>
            {photos}
          </Film>
        ) : (
          photos[shown]
        )}
      </View>
      <View style={[layout.row, styles.controls]}>
        {urls.length > 1 && (
          <>
            <IconButton
              repeatable
              icon="previous"
              label={t('access.previousPhoto')}
              onPress={() => turn(-1)}
            />
            <AppText
              variant="small"
              style={[layout.fill, layout.centredText]}
            >{`${shown + 1} / ${urls.length}`}</AppText>
            <IconButton
              repeatable
              icon="next"
              label={t('access.nextPhoto')}
              onPress={() => turn(1)}
            />
          </>
        )}
        <IconButton
          icon="enlarge"
          label={t('photos.enlarge', { label: labelOf(shown) })}
          onPress={() => setIsOpen(true)}
        />
      </View>
      {isOpen && (
        <PictureViewer url={urls[shown]} label={labelOf(shown)} onClose={() => setIsOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { borderRadius: 8, overflow: 'hidden' },
  photo: { width: '100%', aspectRatio: 4 / 3 },
  controls: { justifyContent: 'flex-end' },
});
