import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  stack: { gap: 8 },
  content: { flexGrow: 1, width: '100%', maxWidth: 640, alignSelf: 'center', padding: 12, gap: 12 },
  centredText: { textAlign: 'center' },
  pressed: { opacity: 0.6 },
});
