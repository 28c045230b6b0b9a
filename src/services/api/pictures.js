/** Only the path is taken, so her token goes to our server whatever host a picture's address names. */
const pathOf = (url) => new URL(url).pathname;

/** `size` is `thumb` or `full`. */
export const picturePath = (url, size) => pathOf(url) + (size === 'thumb' ? '?size=thumb' : '');

/** The name under which one size of a picture is kept. A replaced picture gets a new address. */
export const pictureName = (url, size) => `${pathOf(url).replace(/\W/g, '-')}-${size}`.slice(1);

export const readPicture = (url, size) => ({
  path: picturePath(url, size),
  // Or the system's HTTP cache would keep a second copy, which no purge or sign-out reaches.
  headers: { 'Cache-Control': 'no-store' },
  responseType: 'arraybuffer',
  whileMoving: true,
});
