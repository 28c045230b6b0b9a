import Table from 'cli-table3';

const STEERS_THE_TERMINAL = /[^\P{Cc}\n]|\p{Bidi_Control}/gu;
const escaped = (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** Users' text, with whatever could move the cursor or reorder a line spelled out. */
export const plain = (value) => String(value ?? '').replace(STEERS_THE_TERMINAL, escaped);

const STYLE = { head: [], border: [], compact: true };

/** `columns` maps each heading to a field's name, or to a function of the row. */
export function printTable(rows, columns) {
  if (rows.length === 0) return console.log('Nothing to show.');
  const table = new Table({ head: Object.keys(columns), style: STYLE });
  const cell = (row, pick) => plain(typeof pick === 'function' ? pick(row) : row[pick]);
  for (const row of rows) table.push(Object.values(columns).map((pick) => cell(row, pick)));
  console.log(table.toString());
}

/** One line a field, so that a link or a key can be copied whole. */
export function printFields(
  record,
  columns = Object.fromEntries(Object.keys(record).map((it) => [it, it])),
) {
  for (const [heading, pick] of Object.entries(columns)) {
    const value = typeof pick === 'function' ? pick(record) : record[pick];
    if (value != null && value !== '') console.log(`${heading}: ${plain(value)}`);
  }
}

export const printJson = (value) => console.log(plain(JSON.stringify(value, null, 2)));

export function print(result, { json }, columns) {
  if (json) return printJson(result);
  return Array.isArray(result) ? printTable(result, columns) : printFields(result, columns);
}
