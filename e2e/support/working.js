import sharp from 'sharp';

export const picture = (width, height, background = 'teal') =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();

/** Signs her in, on the page of a job that she has started. */
export async function openStartedJob({ app, office, worker }, terms) {
  const job = await office.underWay(worker, terms);
  await app.signIn(worker);
  await app.openJob('Test House');
  return job;
}

export async function pickFromLibrary(app, buffer) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap('camera.library');
  await (await chooser).setFiles({ name: 'picked.jpg', mimeType: 'image/jpeg', buffer });
}

/** The size in pixels of the picture that has been drawn in this `img`. */
export const drawnSize = (image) => image.evaluate((it) => [it.naturalWidth, it.naturalHeight]);

export const isUpload = ({ pathname, search }) => pathname === '/photos' && !search;

/** From the Maintenance tab: loses signal on the form, and submits a ticket with a photo. */
export async function queueTicket(app, title) {
  await app.tap('maintenance.add');
  await app.choose('Test House');
  await app.setOffline(true);
  await app.field('title').fill(title);
  await app.field('description').fill('In the kitchen');
  await app.attachPhoto();
  await app.tap('common.submit');
}
