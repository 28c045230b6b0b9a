import stringWidth from 'string-width';

const STEERS_THE_TERMINAL = /[^\P{Cc}\n]|\p{Bidi_Control}/gu;
const escaped = (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** Users' text, with whatever could move the cursor or reorder a line spelled out. */
export const plain = (value) => String(value ?? '').replace(STEERS_THE_TERMINAL, escaped);

export const oneLine = (value) => plain(value).replaceAll('\n', ' ↵ ');

/** `columns` maps each heading to a field's name, or to a function of the row. */
export function tableOf(rows, columns) {
  const cell = (row, pick) => oneLine(typeof pick === 'function' ? pick(row) : row[pick]);
  const lines = [
    Object.keys(columns),
    ...rows.map((row) => Object.values(columns).map((pick) => cell(row, pick))),
  ];
  const sizes = lines.map((line) => line.map(stringWidth));
  const widths = sizes.reduce((widest, line) =>
    widest.map((width, at) => Math.max(width, line[at])),
  );
  const padded = lines.map((line, row) =>
    line.map((text, at) => text + ' '.repeat(widths[at] - sizes[row][at])),
  );
  return padded.map((line) => line.join('   ').trimEnd()).join('\n');
}

/** A table that follows other output, if it has any rows. */
export function printTableBelow(rows, columns) {
  if (rows.length > 0) console.log(`\n${tableOf(rows, columns)}`);
}

/** One line a field, so that a link or a key can be copied whole. */
function printFields(
  record,
  columns = Object.fromEntries(Object.keys(record).map((it) => [it, it])),
) {
  for (const [heading, pick] of Object.entries(columns)) {
    const value = typeof pick === 'function' ? pick(record) : record[pick];
    if (value != null && value !== '')
      console.log(`${heading}: ${plain(value).replaceAll('\n', '\n  ')}`);
  }
}

const printJson = (value) => console.log(plain(JSON.stringify(value, null, 2)));

export function print(result, { json }, columns) {
  if (json) return printJson(result);
  if (!Array.isArray(result)) return printFields(result, columns);
  console.log(result.length > 0 ? tableOf(result, columns) : 'Nothing to show.');
}
