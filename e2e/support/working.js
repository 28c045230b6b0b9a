import sharp from 'sharp';
import { monthStart, shiftDay } from '../../rules/days.js';
import { test } from './fixtures.js';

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

/** A test that begins on that page. It can ask for the `job`. */
export const testOnJob = test.extend({
  job: [
    async ({ app, office, worker }, provide) =>
      provide(await openStartedJob({ app, office, worker }, { payCents: 9000 })),
    { auto: true },
  ],
});

export async function openTab(app, worker, tab) {
  await app.signIn(worker);
  await app.tab(tab).click();
}

/** Starts the app again, and opens the job. */
export async function restartOnJob(app) {
  await app.open();
  await app.openJob('Test House');
}

/** Opens a note's or comment's dialog by its `button`, types, and saves. */
export async function write(app, button, text) {
  await app.tap(button);
  await app.field('text').fill(text);
  await app.tap('common.save');
}

/** From a tab. */
export async function openOutbox(app) {
  await app.tab('profile').click();
  await app.tap('outbox.title');
}

/** The `date` of the month that is `months` from this one. */
export const inMonth = (months, date) =>
  shiftDay(monthStart(new Date().toISOString(), months), date - 1);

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
