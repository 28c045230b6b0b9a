// What the phone can tell her on time from what it already knows.
import { isCommitted } from '../../../../rules/jobs.js';
import { MINUTE_MS, offsetAt } from '../../../../rules/offsets.js';
import { byFields } from '../../../../rules/order.js';
import { joined, offerWords } from '../../../helpers/wording.js';
import { hasTakenEffect, isWaiting } from '../../../services/sync/outbox/items.js';
import { entryOf, isAnswerTo } from '../entries.js';
import { aboutJob, grouped, offerButtons, offersOf, placeAndTime } from './topics.js';

const HOUR_MS = 60 * MINUTE_MS;
/** The evening's reminders come at 18:00. */
const EVENING_TO_MIDNIGHT_MS = 6 * HOUR_MS;
const UNSENT_AFTER_MS = 15 * MINUTE_MS;
/** Answers given within this time of each other are one sitting, and are reminded of together. */
const SITTING_MS = 5 * MINUTE_MS;

const hoursBefore = (job, hours) => Date.parse(job.start) - hours * HOUR_MS;
const dueAt = (at, topic) => ({ ...topic, at, keys: [`${topic.group}/${topic.id}/${at}`] });

/** Gives the function from a job to the evening before its day, on its company's clock. */
function eveningsOf(memberships = []) {
  const known = new Map();
  return ({ companyId, day }) => {
    if (!known.has(companyId + day)) {
      const { utcOffsets } = memberships.find((it) => it.companyId === companyId);
      const onClock = Date.parse(day) - EVENING_TO_MIDNIGHT_MS;
      const byOffsetAt = (instant) => onClock - offsetAt(instant, utcOffsets) * MINUTE_MS;
      // Twice, since the first guess can lie on the other side of a change of the clocks.
      known.set(companyId + day, byOffsetAt(byOffsetAt(onClock)));
    }
    return known.get(companyId + day);
  };
}

function offerReminders(job, eveningBefore) {
  const topic = {
    ...aboutJob(job),
    group: 'unanswered',
    offer: offerButtons(job),
    words: (i18n) => ({
      headline: i18n.t('notifications.unanswered'),
      subject: offerWords(job, i18n),
    }),
  };
  return [dueAt(eveningBefore(job), topic), dueAt(hoursBefore(job, 2), topic)];
}

const tomorrowTopic = (jobs) => ({
  id: jobs[0].day,
  group: 'tomorrow',
  link: { companyId: jobs[0].companyId, day: jobs[0].day },
  words: ({ t, of }) => ({
    headline: t('notifications.tomorrow', { count: jobs.length }),
    lines: jobs.map((job) => joined([of(job).format.span(job), job.propertyName])),
  }),
});

const firstJobTopic = (job) => ({
  ...aboutJob(job),
  group: 'firstJob',
  words: ({ t, format }) => ({
    headline: t('notifications.firstJob'),
    subject: placeAndTime(job, format),
  }),
});

/** `jobs` are those that she took on for one day, in order. */
function dayReminders(jobs, eveningBefore, now) {
  const [first] = jobs;
  const toDo = jobs.filter(isCommitted);
  const evening = eveningBefore(first);
  return [
    toDo.length > 0 &&
      now < evening + EVENING_TO_MIDNIGHT_MS &&
      dueAt(evening, tomorrowTopic(toDo)),
    first.status === 'accepted' &&
      now < Date.parse(first.end) &&
      dueAt(hoursBefore(first, 1), firstJobTopic(first)),
  ].filter(Boolean);
}

/** The reminders of offers and of jobs, past and to come. The Profile's switch turns these off. */
export function jobRemindersOf(state, now) {
  const eveningBefore = eveningsOf(state.memberships);
  const since = new Date(now - 48 * HOUR_MS).toISOString();
  const isTakenOn = (job) => job.start > since && (isCommitted(job) || job.status === 'completed');
  const takenOn = Object.values(state.lists)
    .flatMap(({ jobs }) => jobs.rows.filter(isTakenOn))
    .sort(byFields('start', 'id'));
  return [
    ...offersOf(state).flatMap((job) => offerReminders(job, eveningBefore)),
    ...grouped(takenOn, ({ day }) => day).flatMap((jobs) => dayReminders(jobs, eveningBefore, now)),
  ];
}

const isUnsentAnswer = (item, lists) =>
  isWaiting(item) &&
  isAnswerTo(item.payload?.jobId, item) &&
  !['in_progress', 'completed'].includes(item.payload.status) &&
  !hasTakenEffect(item, lists);

const unsentTopic = (item, job) => ({
  ...aboutJob(job),
  group: 'unsent',
  words: ({ t, format }) => ({
    headline: t(item.handedOver ? 'notifications.unconfirmed' : 'notifications.unsent'),
    subject: joined([t(`writes.${entryOf(item).action}`), placeAndTime(job, format)]),
    lines: [t('notifications.openToSend')],
  }),
});

/**
 * The warnings that an answer has not arrived. They are set at her tap, since the system runs no
 * background task while there is no signal.
 */
export function unsentAnswersOf({ items, lists }) {
  const answers = items.filter((item) => isUnsentAnswer(item, lists));
  let sitting = -Infinity;
  return grouped(answers, ({ payload }) => payload.jobId).flatMap((ofJob) => {
    const [{ companyId, payload, createdAt }] = ofJob;
    const job = lists[companyId]?.jobs.byId.get(payload.jobId);
    if (!job || job.status === 'cancelled') return [];
    if (Math.abs(createdAt - sitting) > SITTING_MS) sitting = createdAt;
    const topic = unsentTopic(ofJob.at(-1), job);
    return [dueAt(sitting + UNSENT_AFTER_MS, topic), dueAt(hoursBefore(job, 2), topic)];
  });
}
