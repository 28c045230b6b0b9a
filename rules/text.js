const CONTROL = /[^\P{Cc}\n]/gu;
const LONE_SURROGATE = /[\ud800-\udfff]/gu;
const BLANK =
  /\s|\u034f|\u17b4|\u17b5|[\u00ad\u061c\u115f\u1160\u180e\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\uffa0]/;
// A variation selector is invisible at the start, but at the end it is part of an emoji.
const VARIATION_SELECTOR = /[\ufe00-\ufe0f]/;

/** The form in which typed text is measured, stored and compared. */
export function cleanText(typed) {
  const text = typed
    .replace(/\r\n?/g, '\n')
    .replace(CONTROL, '')
    .replace(LONE_SURROGATE, '\ufffd')
    .normalize('NFC');
  let from = 0;
  let to = text.length;
  while (from < to && (BLANK.test(text[from]) || VARIATION_SELECTOR.test(text[from]))) from += 1;
  while (from < to && BLANK.test(text[to - 1])) to -= 1;
  return text.slice(from, to);
}

/** Code points, so that an emoji counts once. */
export const textLength = (text) => Array.from(text).length;
