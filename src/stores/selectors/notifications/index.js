// These functions are pure. Their `facts` are the store's `state`, the passing `messages`, the keys
// that she has been `told`, how her last session `ended`, and `t` and `formatFor` in her language.
import { newsOf } from './news.js';
import { jobRemindersOf, unsentAnswersOf } from './reminders.js';
import { summarised, worded } from './topics.js';
import { troublesOf } from './troubles.js';

/** iOS keeps only the 64 soonest. Later ones are set as these pass. */
const SCHEDULED_MAX = 60;

const topicsOf = (facts) => [...troublesOf(facts), ...newsOf(facts)];
const isNew = ({ keys }, told) => keys.some((key) => !told.has(key));
const lastOfEach = (topics, nameOf) => [...new Map(topics.map((it) => [nameOf(it), it])).values()];

function notificationOf(topic, facts) {
  const { id, at, group, keys, link, offer } = topic;
  const { t, formatFor, heardAt, told } = facts;
  const { title, subject, lines } = worded(topic, facts);
  const heard = at && heardAt && t('notifications.heard', { when: formatFor({}).moment(heardAt) });
  return {
    id: at ? `${id}/${at}` : id,
    at,
    channel: at && group !== 'unsent' ? 'reminders' : 'office',
    isNew: !at && isNew(topic, told),
    title,
    body: [subject, ...lines, heard].filter(Boolean).join('\n'),
    keys,
    link,
    offer,
  };
}

/**
 * The notifications that should exist at `now`. It also takes `remindersOff`, when the office was
 * last heard (`heardAt`), and the keys that the system has `listed` as shown or scheduled. News that
 * was told and is no longer listed has been swiped away, and does not come back.
 */
export function notificationsOf(facts, now) {
  const { state, remindersOff, told, listed } = facts;
  const isListed = ({ keys }) => keys.some((key) => listed.has(key));
  const news = topicsOf(facts).filter((it) => !it.isToastOnly);
  const reminders = lastOfEach(
    [...(remindersOff ? [] : jobRemindersOf(state, now)), ...unsentAnswersOf(state)],
    ({ id, at }) => `${id}/${at}`,
  ).sort((a, b) => a.at - b.at);

  // One shows for a job: the last that reached her.
  const showing = lastOfEach(
    [
      ...news.filter(isListed),
      ...reminders.filter((it) => it.at <= now && isListed(it)),
      ...news.filter((it) => isNew(it, told)),
    ],
    ({ id }) => id,
  );
  const toCome = summarised(reminders.filter(({ at }) => at > now)).slice(0, SCHEDULED_MAX);
  return [...summarised(showing), ...toCome].map((topic) => notificationOf(topic, facts));
}

/** The next toast of the office's news, if there is any that she has not been told. */
export function toastOf(facts) {
  const [topic] = summarised(topicsOf(facts).filter((it) => isNew(it, facts.told)));
  if (!topic) return undefined;
  const { title, subject } = worded(topic, facts);
  return { title, text: subject, link: topic.link, keys: topic.keys };
}

export const newsKeysOf = (facts) => topicsOf(facts).flatMap(({ keys }) => keys);
