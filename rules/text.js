// A tab between two pasted cells, and its kin, stand for a space.
const SEPARATING_CONTROL = /[\t\v\f\x1c-\x1f\x85]/g;
const CONTROL = /[^\P{Cc}\n]/gu;
const LONE_SURROGATE = /[\ud800-\udfff]/gu;
const BLANK =
  /\s|\u034f|\u17b4|\u17b5|[\u00ad\u061c\u115f\u1160\u180e\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\uffa0]/;
// A variation selector is invisible at the start, but at the end it is part of an emoji.
const VARIATION_SELECTOR = /[\ufe00-\ufe0f]/;
// Normalising sorts each run of accents, in quadratic time. No language stacks more than 30.
const PILE_OF_ACCENTS = /\p{M}{31}/u;

// A character can be typed as four code points of two units each. The rest is room for padding.
const TYPED_UNITS_A_CHARACTER = 16;

/** Tells, without reading it, that no cleaning will bring `typed` down to `max` characters. */
export const isFarTooLong = (typed, max) => typed.length > max * TYPED_UNITS_A_CHARACTER;

function trimmed(text) {
  let from = 0;
  let to = text.length;
  while (from < to && (BLANK.test(text[from]) || VARIATION_SELECTOR.test(text[from]))) from += 1;
  while (from < to && BLANK.test(text[to - 1])) to -= 1;
  return text.slice(from, to);
}

/** The form in which typed text is measured, stored and compared. It takes linear time. */
export function cleanText(typed) {
  const text = trimmed(
    typed
      .replace(/\r\n?/g, '\n')
      .replace(SEPARATING_CONTROL, ' ')
      .replace(CONTROL, '')
      .replace(LONE_SURROGATE, '\ufffd'),
  );
  return PILE_OF_ACCENTS.test(text) ? text : text.normalize('NFC');
}

/** Code points, so that an emoji counts once. */
export const textLength = (text) => Array.from(text).length;
