import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { staffOffice } from '../../../server/test/support/company';
import { scratchSettings } from '../../../server/test/support/database';
import { addCompanyByCli, spawnServer } from '../../../server/test/support/process';
import { device, emit, isIos } from '../fakes/device';
import { endTimers, startTimers } from '../fakes/timers';
import { openRadio, transport } from './network';
import { FRAME_MS } from './system';

const PATIENCE_MS = 20_000;
const COLD_START_MS = 900_000;
const RETRY_MS = 50;

let server;
let running;

beforeAll(async () => {
  const { env, remove } = await scratchSettings();
  const process = await spawnServer(env);
  const radio = await openRadio(process.url);
  device.extra.apiUrl = radio.url;
  server = { env, stop: () => Promise.all([radio.close(), process.stop()]).then(remove) };
});

/** The app runs a module only when it is first used, so this loads each, and each library that it names. */
function loadEveryModule() {
  const isForPhones = (name) => /(?<!\.web)\.jsx?$/.test(name);
  for (const name of readdirSync('src', { recursive: true }).filter(isForPhones)) {
    const file = path.resolve('src', name);
    require(file);
    for (const [, library] of readFileSync(file, 'utf8').matchAll(/ from '([^.].*)';/g))
      require(library);
  }
}

// On a cold cache, compiling the app takes longer than any test, and must not happen inside one.
beforeAll(async () => {
  const app = await launch();
  await app.sees('Sign in');
  loadEveryModule();
  await kill();
}, COLD_START_MS);
afterEach(() => kill());
afterAll(() => server.stop());

export const addCompany = async (details) =>
  staffOffice(transport, await addCompanyByCli(server.env, details));

/** Tries `check` until it passes. */
export async function eventually(check) {
  // Counted in tries, since compiling a screen's modules can hold the thread for a long time.
  for (let triesLeft = PATIENCE_MS / RETRY_MS; ; triesLeft -= 1) {
    try {
      return await check();
    } catch (error) {
      if (triesLeft === 0) throw error;
    }
    await sleep(RETRY_MS);
  }
}

/** Ends the app's JavaScript, as the system does. Only what is on the device remains. */
export async function kill() {
  await running?.stop();
  running = undefined;
  emit('killed');
  device.listeners.clear();
  endTimers();
  jest.resetModules();
}

async function loadBundle(appState) {
  await kill();
  startTimers();
  Object.assign(device, { appState, suspension: undefined });
  globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
  const App = require('../../../App').default;
  const { useSessionStore } = require('../../../src/stores/sessionStore');
  running = { stop: () => useSessionStore.getState().services?.stop() };
  return App;
}

/** Loads the bundle with no screen, as the system does for the background task. */
export const launchHeadless = () => loadBundle('background');

const textsOf = (node) =>
  typeof node === 'string'
    ? [node]
    : (Array.isArray(node) ? node : (node?.children ?? [])).flatMap(textsOf);

const ignoresTaps = ({ pointerEvents, style }) =>
  [pointerEvents, require('react-native').StyleSheet.flatten(style)?.pointerEvents].includes(
    'none',
  );

export async function launch() {
  const App = await loadBundle('active');
  const { createElement } = require('react');
  const { fireEvent, render, within } = require('@testing-library/react-native/pure');
  const screen = render(createElement(App));
  const { stop } = running;
  running.stop = () => Promise.all([screen.unmount(), stop()]);

  // A list draws only its first rows until the system has measured it.
  function measureLists() {
    const layout = { x: 0, y: 0, width: 360, height: 640 };
    for (const list of screen.UNSAFE_queryAllByType('RCTScrollView')) {
      list.props.onLayout?.({ nativeEvent: { layout } });
      list.props.onContentSizeChange?.(layout.width, layout.height);
    }
  }
  // The library's own error prints the whole tree, at every try.
  const find = (query, name, group) =>
    eventually(() => {
      const scope = group ? screen.queryByLabelText(group) : screen.UNSAFE_root;
      const found = scope && query(within(scope));
      if (found) return found;
      measureLists();
      const shown = textsOf(screen.toJSON()).join(' | ');
      throw new Error(`No ${name} in ${group ?? 'the app'}, which shows: ${shown}`);
    });
  const press = (role) => async (name, group) => {
    // After a tap, the spot around it takes no other for a moment.
    const takesTaps = (node) => !node || (!ignoresTaps(node.props) && takesTaps(node.parent));
    const control = () =>
      find((it) => [it.queryByRole(role, { name, disabled: false })].find(takesTaps), name, group);
    await control();
    await sleep(FRAME_MS);
    fireEvent.press(await control());
  };
  const app = {
    screen,
    fireEvent,
    sees: (text, group) => find((it) => it.queryByText(text), text, group),
    misses: (text) => eventually(() => expect(screen.queryByText(text)).toBeNull()),
    tap: press('button'),
    choose: press('radio'),
    flip: press('switch'),
    openTab: press(isIos() ? 'button' : 'tab'),
    type: async (label, text) =>
      fireEvent.changeText(await find((it) => it.queryByLabelText(label), label), text),
    async signIn({ email, password }) {
      device.password = password;
      await app.type(/^E-?mail$/, email);
      await app.tap(/^(Sign in|Entrar)$/);
    },
  };
  return app;
}

/** A company, its worker with one pending job at Test House, and the app on her schedule. */
export async function signedIn(prepare = () => {}) {
  const office = await addCompany();
  const worker = await office.hire();
  const job = await office.assign(worker);
  await prepare({ office, worker, job });
  const app = await launch();
  await app.signIn(worker);
  await app.sees('Test House');
  return { app, office, worker, job };
}

export const officeSees = (office, job, values) =>
  eventually(async () => expect(await office.job(job)).toMatchObject(values));
