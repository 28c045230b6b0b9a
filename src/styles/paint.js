// Colours as ready styles. One written inline is worked out again at every drawing.
import { StyleSheet } from 'react-native';
import { colors, STATUS_TONES } from '../core/theme';

const sheetOf = (table, styleOf) =>
  StyleSheet.create(
    Object.fromEntries(Object.entries(table).map(([name, value]) => [name, styleOf(value)])),
  );
const tones = (part) => sheetOf(STATUS_TONES, (tone) => ({ backgroundColor: tone[part] }));

export default {
  ink: sheetOf(colors, (color) => ({ color })),
  fill: sheetOf(colors, (backgroundColor) => ({ backgroundColor })),
  outline: sheetOf(colors, (borderColor) => ({ borderColor, borderWidth: 1 })),
  stripe: tones('stripe'),
  tint: tones('tint'),
  chip: tones('chip'),
};
