// Android runs no timer in the background, but for a task's. iOS runs none while the app is suspended.
import { device, isIos } from './device';

const timers = new Set();
const overdue = new Map();
let isAppLoaded = false;

const arePaused = () =>
  !isAppLoaded ||
  (isIos() ? Boolean(device.suspension) : device.appState !== 'active' && !device.isRunningTask);

export function installTimers() {
  const { setTimeout: set, clearTimeout: clear } = globalThis;
  globalThis.setTimeout = (work, ms, ...input) => {
    const run = () => work(...input);
    const timer = set(() => (arePaused() ? overdue.set(timer, run) : run()), ms);
    timers.add(timer);
    return timer;
  };
  globalThis.clearTimeout = (timer) => {
    overdue.delete(timer);
    clear(timer);
  };
}

export function runOverdueTimers() {
  for (const [timer, run] of overdue) {
    overdue.delete(timer);
    run();
  }
}

export const startTimers = () => (isAppLoaded = true);

/** An app's timers end with it, also those that its unfinished promises go on to set. */
export function endTimers() {
  isAppLoaded = false;
  timers.forEach((timer) => clearTimeout(timer));
  timers.clear();
}
