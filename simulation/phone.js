import { randomUUID } from 'node:crypto';
import { createClient } from '../src/services/api/client.js';
import { createAccount } from '../src/services/session/account.js';
import { createDisk } from './disk.js';
import { createCipher, createFiles } from './files.js';
import { createNetwork } from './network.js';

const RESTART_MS = 500;

/** The app's real sync services on a made-up device. `watch` sees every screen that it would draw. */
export function createPhone({
  timeline,
  server,
  watch = () => {},
  stored,
  online = true,
  files = new Map(),
}) {
  const disk = Object.assign(createDisk(timeline), stored);
  const network = createNetwork(timeline, server, () => phone.state.user?.id);
  network.online = online;
  const device = { files, uploads: [], uploadFaults: [], cipherKey: 'first key' };
  const phone = { disk, network, device, skew: 0, state: {}, messages: [], bugs: [] };
  let jitter = 0;

  phone.boot = () => {
    const run = { alive: true, writesOut: 0, connections: new Set() };
    run.died = new Promise((resolve) => {
      run.kill = () => {
        if (!run.alive) return;
        run.alive = false;
        run.connections.forEach((drop) => drop());
        disk.killAt = null;
        Object.assign(phone, { state: {}, account: null });
        timeline.schedule(RESTART_MS, () => void phone.boot());
        resolve();
      };
    });
    const clock = {
      now: () => timeline.now() + phone.skew,
      setTimeout: (work, ms) => timeline.schedule(ms, () => void (run.alive && work())),
      clearTimeout: timeline.cancel,
      random: () => (jitter = (jitter + 0.618) % 1),
    };
    const account = createAccount({
      ...disk.mount(run),
      call: createClient({
        baseUrl: 'http://server.test',
        clock,
        adapter: network.adapterFor(run),
      }),
      clock,
      newId: randomUUID,
      baseUrl: '',
      files: createFiles({ timeline, server, network, device, run }),
      cipher: createCipher(device),
      onMessage: (message) => phone.messages.push(message),
      onBug: (error) => !error.message.startsWith('disk ') && phone.bugs.push(error),
      onChange(state) {
        phone.state = state;
        if (!state.services) return;
        const { engine, hintOnline, wake } = state.services;
        const show = (snapshot) => phone.state === state && watch(phone, state.user, snapshot);
        engine.subscribe(show);
        show(engine.snapshot());
        hintOnline(network.online);
        wake();
      },
    });
    Object.assign(phone, { run, account: null });
    return account.start().then(() => (phone.account = account), run.kill);
  };

  /** Does something on the phone, and runs time until it is done or the app dies. */
  phone.do = (work) => timeline.until(Promise.race([work(), phone.run.died.then(() => 'died')]));

  phone.setOnline = (online) => {
    network.online = online;
    phone.state.services?.hintOnline(online);
  };

  phone.engine = () => phone.state.services?.engine;
  phone.services = () => phone.state.services;
  phone.photos = () => phone.engine()?.snapshot().photos ?? [];
  phone.items = () => phone.engine()?.snapshot().items ?? [];
  phone.jobs = () =>
    Object.values(phone.engine()?.snapshot().lists ?? {}).flatMap(({ jobs }) => jobs.rows);

  return phone;
}
