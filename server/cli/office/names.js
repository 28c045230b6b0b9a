/** Text without its letter case, accents and spare spaces. */
export const folded = (text) =>
  text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase().trim().replace(/\s+/g, ' ');

const wordsOf = (text) => folded(text).match(/[\p{L}\p{N}]+/gu) ?? [];

/**
 * Whether `name` has each typed word whole, in that order. A number or a letter must directly follow
 * the word before it, so that "Apto 10" does not find "Apto 101, Bloco 10".
 */
export function hasWords(name, typed) {
  const words = wordsOf(typed);
  const gap = (word) => (/\d|^.$/.test(word) ? ' ' : ' (.+ )?');
  const pattern = words.map((word) => gap(word) + word).join('');
  return words.length > 0 && new RegExp(`${pattern} `).test(` ${wordsOf(name).join(' ')} `);
}

function letterPairs(text) {
  const letters = ` ${wordsOf(text).join(' ')} `;
  return new Set(Array.from(letters.slice(1), (_, at) => letters.slice(at, at + 2)));
}

/** The rows whose names have something in common with what was typed, the most alike first. */
export function nearest(rows, nameOf, typed) {
  const wanted = [...letterPairs(typed)];
  return rows
    .map((row) => {
      const pairs = letterPairs(nameOf(row));
      return { row, shared: wanted.filter((it) => pairs.has(it)).length, size: pairs.size };
    })
    .filter(({ shared }) => shared > 0)
    .sort((a, b) => b.shared - a.shared || a.size - b.size)
    .map(({ row }) => row);
}
