const TYPED_MAX = 100;
const SYMBOL = '(?:[a-z]{0,2}\\$|[€£¥₹])';

// Each way to write an amount, as its whole part and its cents.
const SPELLINGS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d{0,2}))?$/,
];

/**
 * Reads an amount as people type it in English or Portuguese, whichever language the app is in.
 * Gives `{cents}` or the `{code}` of the problem: `1.000` is a thousand to some and one to others.
 */
export function readAmount(typed, currency) {
  if (typed.length > TYPED_MAX) return { code: 'amount_unreadable' };
  const sign = `(?:${SYMBOL}|${currency})`;
  const amount = typed
    .normalize('NFKC')
    .trim()
    .replace(new RegExp(`^${sign}|${sign}$`, 'gi'), '')
    .trim();
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(amount)) return { code: 'amount_ambiguous' };
  const match = /\d/.test(amount) && SPELLINGS.map((one) => one.exec(amount)).find(Boolean);
  if (!match) return { code: 'amount_unreadable' };
  const [, whole, cents = ''] = match;
  return { cents: Number(whole.replace(/\D/g, '') + cents.padEnd(2, '0')) };
}
