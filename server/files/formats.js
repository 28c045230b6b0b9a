/** The longest side of each size that is served. */
export const SIDES = { full: 2048, thumb: 400 };

/** Enough of a file's start to tell its format. */
export const SIGNATURE_BYTES = 12;

const SIGNATURES = { jpg: /^\xff\xd8\xff/, png: /^\x89PNG/, webp: /^RIFF.{4}WEBP/s };

export const MEDIA_TYPES = { jpg: 'image/jpeg', png: 'image/png', webp: 'image/webp' };

/** The extension that a file's first bytes call for, whatever its name says. */
export function extensionOf(bytes) {
  const start = bytes.toString('latin1', 0, SIGNATURE_BYTES);
  return Object.keys(SIGNATURES).find((extension) => SIGNATURES[extension].test(start));
}
