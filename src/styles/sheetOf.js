import { StyleSheet } from 'react-native';

/** A style for each row of one of the theme's tables. One written in place is worked out at every draw. */
export default function sheetOf(table, styleOf) {
  const rows = Object.entries(table).map(([name, row]) => [name, styleOf(row)]);
  return StyleSheet.create(Object.fromEntries(rows));
}
