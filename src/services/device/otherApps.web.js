export const openSettings = () =>
  Promise.reject(new Error('A page cannot open the browser’s settings.'));

/** A browser has no map app of its own; on a phone this link opens one. */
export async function openDirections({ address }) {
  window.open(
    `https://www.google.com/maps/dir/?api=1&destination=${encodeURIComponent(address)}`,
    '_blank',
    'noopener',
  );
}
