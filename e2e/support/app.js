import { createRequire } from 'node:module';
import i18next from 'i18next';

// Under Playwright's loader, Node 20 cannot `import` a CommonJS file that requires an ES module.
const { WORDS } = createRequire(import.meta.url)('../../locales/index.js');

function translator(lng) {
  const words = i18next.createInstance();
  words.init({
    lng,
    resources: { [lng]: { translation: WORDS[lng] } },
    initAsync: false,
    showSupportNotice: false,
    interpolation: { escapeValue: false },
  });
  return words.t;
}

export const isApi = ({ pathname }) =>
  !/^\/($|_expo|assets|icons|favicon|manifest|sw\.js|index\.html)/.test(pathname);

/** The app in a page, driven as she would: by what the screen says, in her language. */
export function appIn(page, url, language = 'en') {
  const t = translator(language);
  const exactly = (role, name, within = page) => within.getByRole(role, { name, exact: true });
  const app = {
    page,
    t,
    button: (name, within) => exactly('button', name, within),
    tap: (key, within) => app.button(t(key), within).click(),
    choose: (name, within = page) => within.getByRole('radio', { name }).click(),
    field: (key) => exactly('textbox', t(`labels.${key}`)),
    text: (words, within = page) =>
      within.getByText(words, { exact: true }).filter({ visible: true }),
    group: (name) => exactly('group', name),
    notice: (title) => app.group(t('notice.label', { title })),
    tab: (key) => page.getByRole('tab', { name: t(`tabs.${key}`) }),
    banner: () => page.getByTestId('banner').filter({ visible: true }),
    dialog: () => page.getByRole('dialog'),
    openJob: (name) => app.group(name).getByRole('button', { name }).click(),
    openToAnswer: () =>
      page.getByRole('button', { name: new RegExp(`^${t('toAnswer.title')}`) }).click(),
    open: () => page.goto(url),
    async setOffline(offline) {
      await page.context().setOffline(offline);
      // A real browser sends this event too, and the headless shell does not.
      await page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
    },

    async centreOf(control) {
      const { x, y, width, height } = await control.boundingBox();
      return [x + width / 2, y + height / 2];
    },
    /** Two taps at one spot, 200 ms apart, whatever is there by the second. */
    async doubleTap(control) {
      await control.click({ trial: true });
      const spot = await app.centreOf(control);
      const tap = () => page.touchscreen.tap(...spot);
      await Promise.all([tap(), page.waitForTimeout(200).then(tap)]);
    },

    /** Loses signal, and waits until the app knows. */
    async goOffline() {
      await app.setOffline(true);
      await app
        .banner()
        .filter({ hasText: t('banner.offline') })
        .waitFor();
    },
    /** The server is out of reach, though the phone thinks it has signal and the page still loads. */
    async cutApi() {
      await page.route(isApi, (route) => route.abort());
      await app.setOffline(false);
    },
    async restoreApi() {
      await app.setOffline(true);
      await page.unroute(isApi);
      await app.setOffline(false);
    },
    /** Starts the app again while the server cannot be reached. */
    async restartOffline() {
      await page.goto('about:blank');
      await app.cutApi();
      await app.open();
    },

    async startSignIn(email) {
      if (!page.url().startsWith(url)) await app.open();
      await app.field('email').fill(email);
      const popup = page.waitForEvent('popup');
      await app.tap('signIn.continue');
      return popup;
    },
    async signIn({ email, password }) {
      const hosted = await app.startSignIn(email);
      await hosted.locator('[name=password]').fill(password);
      await Promise.all([
        hosted.waitForEvent('close'),
        hosted.getByRole('button').click({ noWaitAfter: true }),
      ]);
    },
    /** Takes one photo with the fake camera, from a form or a ticket. */
    async attachPhoto() {
      await app.tap('camera.title');
      await app.tap('camera.shoot');
      await app.button(t('camera.shoot')).waitFor({ state: 'detached' });
    },
    /** From a job's page: takes `count` proof photos, and goes back. */
    async takeProof(count, area) {
      await app.tap('photos.add');
      if (area) await app.choose(area);
      // The fake camera's first frame is black.
      await page.waitForFunction(() => document.querySelector('video')?.currentTime > 0.3);
      for (let taken = 1; taken <= count; taken += 1) {
        await app.tap('camera.shoot');
        await app.text(t('photos.taken', { count: taken })).waitFor();
      }
      await app.tap('common.back');
    },
    /** An agenda day, by the start of its label. */
    day(day) {
      const options = { weekday: 'long', day: 'numeric', month: 'long', timeZone: 'UTC' };
      const name = new Date(day).toLocaleDateString(language, options);
      return page.getByRole('button', { name: new RegExp(`^${name}(,| de \\d{4}|$)`, 'i') });
    },
    async decline(name, reason) {
      await app.tap('answer.decline', app.group(name));
      await app.field('declineReason').fill(reason);
      await app.tap('answer.decline', app.dialog());
    },
  };
  return app;
}
