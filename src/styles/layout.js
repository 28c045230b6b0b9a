import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  // Stays at the bottom of a card that is taller than its text.
  foot: { marginTop: 'auto' },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  stack: { gap: 8 },
  content: { flexGrow: 1, width: '100%', maxWidth: 640, alignSelf: 'center', padding: 12, gap: 12 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: { width: '48%', gap: 4 },
  picture: { width: '100%', aspectRatio: 4 / 3, borderRadius: 8 },
  centredText: { textAlign: 'center' },
});
