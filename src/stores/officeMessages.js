// What she has been told, and the office's passing messages. Toasts and notifications share both.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import i18next from 'i18next';
import { create } from 'zustand';
import { createFormat } from '../helpers/format';
import { clock } from '../services/device/clock';
import { isInForeground } from '../services/device/connection';
import { report } from '../services/device/crashReports';
import { TOLD_KEY } from '../services/storage/keys';
import { jsonRecord } from '../services/storage/records';
import { covers } from '../services/sync/cache/view';
import { createRetryingTask } from '../services/tasks/retryingTask';
import { newsKeysOf } from './selectors/notifications';
import { isPassing } from './selectors/notifications/news';
import { useSessionStore } from './sessionStore';
import { useSyncStore } from './syncStore';

const MESSAGES_MAX = 100;
/** News that has passed is remembered a while, so that an Undo does not make an offer new again. */
const PAST_KEYS_MAX = 200;

/** It is empty until it has been read for this session. `hasBegun` once her lists have first loaded. */
export const useToldStore = create(() => ({}));

const record = jsonRecord(AsyncStorage, TOLD_KEY);
const saving = createRetryingTask(clock, save, report);
let opening;

async function save() {
  const { told, ...rest } = useToldStore.getState();
  if (!told) return;
  const isEmpty = !rest.userId && told.size === 0;
  await (isEmpty ? record.remove() : record.saveOrRemove({ ...rest, told: [...told] }));
}

function change(changes) {
  useToldStore.setState(changes);
  saving.run();
}

async function openFor(userId) {
  useToldStore.setState({}, true);
  const stored = await record.load().catch(report);
  const { told, messages = [], hasBegun } = stored && stored.userId === userId ? stored : {};
  change({ userId, told: new Set(told), messages, hasBegun });
  begin();
}

/** Resolves when this session's record has been read, and all changes to it are on disk. */
export const toldIsSaved = () => Promise.resolve(opening).then(saving.idle);

/** The facts that `notificationsOf` and `toastOf` share, or nothing while they are being read. */
export function currentFacts() {
  const { told, messages } = useToldStore.getState();
  return (
    told && {
      state: useSyncStore.getState(),
      ended: useSessionStore.getState().ended,
      told,
      messages,
      t: i18next.t,
      formatFor: (company) => createFormat(i18next.language, company),
    }
  );
}

export function markTold(keys) {
  const facts = currentFacts();
  if (!facts || keys.every((key) => facts.told.has(key))) return;
  const current = new Set(newsKeysOf(facts));
  const told = [...facts.told, ...keys];
  const past = told.filter((key) => !current.has(key)).slice(-PAST_KEYS_MAX);
  change({ told: new Set([...past, ...told.filter((key) => current.has(key))]) });
}

/** What loads as she signs in is on her screen, and is not news. */
function begin() {
  const { userId, hasBegun } = useToldStore.getState();
  if (!userId || hasBegun) return;
  const { memberships, lists } = useSyncStore.getState();
  if (isInForeground()) markTold(newsKeysOf(currentFacts()));
  const isLoaded = ({ jobs, notices, notes }) => [jobs, notices, notes].every((it) => covers(it));
  if (memberships && Object.values(lists).every(isLoaded)) change({ hasBegun: true });
}

/** Takes a message from a PushChannel. It is shown if it still holds when its turn comes. */
export async function showOfficeMessage(message) {
  if (!isPassing(message) || !i18next.exists(`messages.${message.kind}`)) return;
  await opening;
  const { userId, messages } = useToldStore.getState();
  const latest = { ...message, key: randomUUID() };
  if (userId) change({ messages: [...messages, latest].slice(-MESSAGES_MAX) });
}

useSyncStore.subscribe(begin);
useSessionStore.subscribe(({ phase, user }, before) => {
  if (phase === 'ready' && (before.phase !== 'ready' || user !== before.user))
    opening = openFor(user?.id);
});
