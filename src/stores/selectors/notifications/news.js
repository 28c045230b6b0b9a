// What the office has done that she should hear of, as things stand now.
import { joined, noticeWords, offerWords } from '../../../helpers/wording.js';
import { unreadNotesOf } from '../notes.js';
import { noticesOf } from '../notices.js';
import { aboutJob, offerButtons, offersOf, placeAndTime } from './topics.js';

/** A message on one of these has typed text for its title, which must stay off the lock screen. */
const TYPED_TITLES = ['extras', 'tickets'];

const offerKeyStart = (job) => `offer/${job.id}/`;
const offerKey = (job) => `${offerKeyStart(job)}${job.offeredAt}/${job.payCents}`;

function offerTopic(job, told) {
  const key = offerKey(job);
  const isEarlierOffer = (other) => other !== key && other.startsWith(offerKeyStart(job));
  return {
    ...aboutJob(job),
    group: 'offers',
    keys: [key],
    offer: offerButtons(job),
    words: (i18n) => ({
      headline: i18n.t(
        [...told].some(isEarlierOffer) ? 'messages.job_changed' : 'messages.job_assigned',
      ),
      subject: offerWords(job, i18n),
    }),
  };
}

/** They change with what the office does and refuses, and not with her own later steps. */
const noticeKeys = ({ key, kind, terms, lines, change, slots, offer }) =>
  [
    `notice/${change?.id ?? key}/${kind}/${terms?.offerId}`,
    lines.some(({ type }) => type === 'releaseRefused') && `kept/${key}/${change.updatedAt}`,
    ...slots.map((slot) => `refused/${slot}`),
    // So it stays as a plain offer if she dismisses the notice unanswered.
    offer && offerKey(offer),
  ].filter(Boolean);

const isAboutTicket = ({ kind, when }) => kind === 'undelivered' && !when;

const noticeTopic = (notice) => ({
  id: notice.key,
  group: 'notices',
  companyId: notice.companyId,
  company: notice.company,
  keys: noticeKeys(notice),
  link: { screen: 'Notices' },
  offer: notice.offer && offerButtons(notice.offer),
  // A ticket's title is text that someone typed.
  words: (i18n) => noticeWords(isAboutTicket(notice) ? { ...notice, title: '' } : notice, i18n),
});

function noteTopic(job, lists) {
  const notes = unreadNotesOf(job, lists);
  if (notes.length === 0) return [];
  return {
    ...aboutJob(job),
    group: 'updates',
    keys: notes.map(({ id }) => `note/${id}`),
    words: ({ t, format }) => ({
      headline: t('notifications.officeNote', { count: notes.length }),
      subject: placeAndTime(job, format),
    }),
  };
}

/** News of a job is read from the cache, which cannot be out of date as a message can. */
export const isPassing = ({ kind, collection }) =>
  kind === 'job_withdrawn' || (collection !== 'jobs' && collection !== 'notices');

function stillHolds({ kind, companyId, collection }, record, lists) {
  if (companyId && !lists[companyId]) return false;
  if (kind === 'job_withdrawn') return !record || record.status === 'cancelled';
  // The office's own notes are told from the cache, until she has read them.
  return collection !== 'notes' || Boolean(record?.authorId);
}

const messageTopic = ({ key, kind, companyId, title, day, collection, recordId }, record) => ({
  id: recordId ?? key,
  group: 'updates',
  companyId,
  keys: [key],
  link: { companyId, collection, recordId, day },
  // It explains why a card has gone. In her pocket, the offer's notification simply goes.
  isToastOnly: kind === 'job_withdrawn',
  words: ({ t, format }) => ({
    headline: t(`messages.${kind}`),
    subject: joined([
      TYPED_TITLES.includes(collection) ? record?.propertyName : title,
      day && format.shortDay(day),
    ]),
  }),
});

/** An unread note on a job that has other news becomes a line of that news. */
const withNote = (topic, note) => ({
  ...topic,
  keys: [...topic.keys, ...note.keys],
  words(i18n) {
    const { lines = [], ...words } = topic.words(i18n);
    return { ...words, lines: [...lines, note.words(i18n).headline] };
  },
});

/** One topic for each job or other record that has news, across her companies. */
export function newsOf({ state, messages, told }) {
  const topics = new Map();
  const add = (topic) => topics.set(topic.id, topic);
  const companies = Object.values(state.lists);

  for (const message of messages) {
    const record = state.lists[message.companyId]?.[message.collection]?.byId.get(message.recordId);
    if (stillHolds(message, record, state.lists)) add(messageTopic(message, record));
  }
  for (const job of offersOf(state)) add(offerTopic(job, told));
  for (const notice of noticesOf(state)) add(noticeTopic(notice));
  const notes = companies.flatMap((lists) =>
    lists.jobs.rows.flatMap((job) => noteTopic(job, lists)),
  );
  for (const note of notes) add(topics.has(note.id) ? withNote(topics.get(note.id), note) : note);
  return [...topics.values()];
}
