import { StyleSheet, View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { HAS_MAP_KEY } from '../../core/config';

const SPAN = { latitudeDelta: 0.005, longitudeDelta: 0.005 };

/** A still picture of the place. Without a key Android's map would crash, so none is drawn. */
export default function PropertyMap({ lat, lng }) {
  if (!HAS_MAP_KEY || lat == null || lng == null) return null;
  const place = { latitude: lat, longitude: lng };
  return (
    <View aria-hidden pointerEvents="none" style={styles.frame}>
      <MapView
        provider={PROVIDER_GOOGLE}
        liteMode
        toolbarEnabled={false}
        region={{ ...place, ...SPAN }}
        style={StyleSheet.absoluteFill}
      >
        <Marker coordinate={place} />
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { height: 140, borderRadius: 8, overflow: 'hidden' } });
