// On a list with answers nothing moves by itself, so no tap is ignored or lands on the wrong job.
import { HOUR } from '../server/test/support/company.js';
import { HOUSE, test } from './support/crew.js';
import { expect, officeSees, SLOW_LINK } from './support/fixtures.js';
import { inspect } from './support/inspection.js';

const DAY = 24 * HOUR;

const acceptIn = (app, card) => app.button(app.t('answer.accept'), card);

/** Notes where `control` is, and gives the function that taps there after checking that it has not moved. */
async function aimAt(app, control) {
  await control.click({ trial: true });
  const spot = await app.centreOf(control);
  return async () => {
    const [x, y] = await app.centreOf(control);
    expect(Math.hypot(x - spot[0], y - spot[1])).toBeLessThan(2);
    await app.page.touchscreen.tap(...spot);
  };
}

test.use(SLOW_LINK);

test('an accepted notice keeps its place after its Undo has ended', async ({
  app,
  office,
  crew,
}) => {
  const jobs = [];
  for (const name of ['Loft', 'Barn', 'Mill']) {
    const job = await crew.accepted(name, { startsIn: (jobs.length + 1) * DAY, payCents: 9000 });
    jobs.push(await office.change(job, { payCents: 8000 }));
  }
  await crew.signIn();
  await app.page
    .getByRole('button', { name: app.t('notice.changed') })
    .first()
    .click();
  const tapBarn = await aimAt(app, acceptIn(app, app.notice('Barn')));
  await acceptIn(app, app.notice('Loft')).click();
  await expect(app.text(`${app.t('writes.accepted')} · ${app.t('delivery.sent')}`)).toBeVisible();
  await inspect(app.page, 'answered-notice');
  await tapBarn();
  await officeSees(office, jobs[1], { status: 'accepted' });
  expect((await office.job(jobs[2])).status).toBe('pending');
});

test('a card that gains an overlap leaves its Undo in place', async ({ app, office, crew }) => {
  const [loft, barn] = [
    await crew.offer('Loft'),
    await crew.offer('Barn', { startsIn: 1.5 * HOUR }),
  ];
  await crew.signIn('Barn');
  await app.openToAnswer();
  await app.goOffline();
  await acceptIn(app, app.group('Loft')).click();
  const tapUndo = await aimAt(app, app.button(app.t('common.undo'), app.group('Loft')));
  await acceptIn(app, app.group('Barn')).click();
  await expect(app.group('Loft')).toContainText(app.t('schedule.overlap'));
  await tapUndo();
  await inspect(app.page, 'overlap');
  await app.setOffline(false);
  await officeSees(office, barn, { status: 'accepted' });
  expect((await office.job(loft)).history).toEqual([]);
});

test('what the office adds, cancels or takes away moves no Accept', async ({
  app,
  office,
  crew,
}) => {
  const first = await crew.offer('Loft', { startsIn: 2 * HOUR });
  const barn = await crew.offer('Barn', { startsIn: 4 * HOUR });
  const later = await crew.accepted('Shed', { startsIn: 2 * DAY });
  await crew.signIn('Barn');
  const tapBarn = await aimAt(app, acceptIn(app, app.group('Barn')));
  await crew.offer('Mill');
  await office.change(first, { assigneeId: (await office.invite()).id });
  await office.cancel(later);
  await expect(app.notice('Shed')).toBeVisible();
  await inspect(app.page, 'held');
  await tapBarn();
  await officeSees(office, barn, { status: 'accepted' });

  await app.group('Mill').scrollIntoViewIfNeeded();
  await inspect(app.page, 'arrivals');
  await app.tap('steady.putInOrder');
  await expect(app.page.getByRole('group')).toHaveText([/Shed/, /Mill/, /Barn/]);
  await expect(app.text(app.t('job.gone'))).toHaveCount(0);
});

for (const place of ['her list', 'the job’s page']) {
  test(`on ${place}, a tap aimed at Accept shows new terms and sends nothing`, async ({
    app,
    office,
    crew,
  }) => {
    const job = await crew.signInToOffer({ payCents: 18000 });
    if (place !== 'her list') await app.openJob(HOUSE);
    const card = app.group(place === 'her list' ? HOUSE : app.t('job.title'));
    const tapThere = await aimAt(app, acceptIn(app, card));
    await office.change(job, { payCents: 7700 });
    await expect(card).toContainText('77');
    await expect(acceptIn(app, card)).toBeDisabled();
    await inspect(app.page, 'new-terms');
    await tapThere();
    await expect(app.button(app.t('steady.seeChange'))).toHaveCount(0);
    await expect(card).toContainText(new RegExp(`${app.t('status.pending')}.*180.00.*77.00`));
    await acceptIn(app, card).click();
    await officeSees(office, job, { status: 'accepted', payCents: 7700 });
  });
}

test('a card that needs more room waits for her tap', async ({ app, office, crew }) => {
  const job = await crew.accepted('Loft');
  await crew.offer('Barn', { startsIn: 3 * HOUR });
  await crew.signIn('Barn');
  const tapBarn = await aimAt(app, acceptIn(app, app.group('Barn')));
  await crew.worker.post(`/jobs/${job.id}/release-request`, {
    reason: 'ill',
    updatedAt: job.updatedAt,
  });
  await expect(app.button(app.t('steady.seeMore'))).toBeVisible();
  await inspect(app.page, 'needs-room');
  await tapBarn();
  await app.tap('steady.seeMore');
  await app.tap('release.takeBack');
  await officeSees(office, job, { releaseReason: null });
});
