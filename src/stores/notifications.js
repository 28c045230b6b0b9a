// Keeps the system's notifications in step with the stores.
import i18next from 'i18next';
import { shallow } from 'zustand/shallow';
import { clock } from '../services/device/clock';
import { isInForeground, watchAppState } from '../services/device/connection';
import { report } from '../services/device/crashReports';
import {
  askForNotifications,
  HAS_NOTIFICATIONS,
  labelNotifications,
  matchNotifications,
  mutedChannels,
} from '../services/device/notifications';
import { createRetryingTask } from '../services/tasks/retryingTask';
import { currentFacts, markTold, toldIsSaved, useToldStore } from './officeMessages';
import { newsKeysOf, notificationsOf } from './selectors/notifications';
import { useSettingsStore } from './settingsStore';
import { useSyncStore } from './syncStore';

/** The work keeps clear of her tap and of start-up, and a burst of changes is one change. */
const DELAY_MS = 1500;
/** With the app open, every poll would otherwise rewrite every reminder's "last heard". */
const REFRESH_MS = 10 * 60_000;

let labelledIn;
let heardAt;
let isInTask = false;
let timer;

async function label() {
  const { language, t } = i18next;
  if (labelledIn === language) return;
  await labelNotifications({
    office: t('notifications.channels.office'),
    reminders: t('notifications.channels.reminders'),
    accept: t('answer.accept'),
    decline: t('answer.decline'),
  });
  labelledIn = language;
}

/** Gives the milliseconds until it should run again if nothing changes. */
async function update() {
  await Promise.all([label(), toldIsSaved()]);
  const muted = await mutedChannels();
  const facts = currentFacts();
  if (!facts) return undefined;
  const isAway = !isInForeground();
  const { lastSyncAt } = facts.state;
  if (isAway || !(Math.abs(lastSyncAt - heardAt) < REFRESH_MS)) heardAt = lastSyncAt;
  const { remindersOff } = useSettingsStore.getState();
  const wanted = await matchNotifications(
    (listed, now) =>
      notificationsOf({ ...facts, heardAt, remindersOff, listed }, now).filter(
        ({ channel }) => !muted.includes(channel),
      ),
    { isNewsAloud: isAway },
  );
  // In front of her, news counts as told once its toast has had its turn. A sign-out has no toast.
  if ((isAway || facts.ended) && !muted.includes('office')) markTold(newsKeysOf(facts));
  await toldIsSaved();
  const waits = wanted.map(({ at }) => at - clock.now()).filter((ms) => ms > 0);
  return waits.length > 0 ? Math.min(...waits, REFRESH_MS) + DELAY_MS : undefined;
}

const task = createRetryingTask(clock, update, report);

function updateNow() {
  clearTimeout(timer);
  timer = undefined;
  return task.runNow();
}

/** In the background, timers stop unless the background task is running. */
function updateSoon() {
  if (isInForeground() || isInTask) timer ??= setTimeout(updateNow, DELAY_MS);
  else updateNow();
}

/** Runs the background task's `work`, and resolves once the system's list shows its result. */
export async function withNotifications(work) {
  isInTask = true;
  await work().finally(() => {
    isInTask = false;
    return updateNow();
  });
}

export const askToNotify = () => label().then(askForNotifications).then(updateSoon);

const inputsOf = ({ memberships, items, restore, problem, lists }) => [
  memberships,
  items,
  restore,
  problem === 'appTooOld',
  ...Object.values(lists).flatMap(({ jobs, notices, notes }) => [jobs, notices, notes]),
];

if (HAS_NOTIFICATIONS) {
  useSyncStore.subscribe((now, before) => shallow(inputsOf(now), inputsOf(before)) || updateSoon());
  useToldStore.subscribe(({ messages }, before) => messages === before.messages || updateSoon());
  useSettingsStore.subscribe(updateSoon);
  watchAppState(updateSoon);
}
