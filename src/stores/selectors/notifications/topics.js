// A topic is one thing to tell her, before it is worded:
//   id         the job or other record that it is about
//   keys       name its facts, in no language. A key that she has not been told makes it new
//   group      the summary that it joins when there are many
//   at         for a reminder, when it is due
//   link       what a tap opens
//   offer      what Accept and Decline answer, if it has them
//   words      gives its `headline`, `subject` and further `lines`
import { byFields } from '../../../../rules/order.js';
import { joined } from '../../../helpers/wording.js';
import { scheduleOf } from '../schedule.js';

/** More topics of a group than this become one summary. */
const SINGLES_MAX = 3;
const SUMMARY_LINES = 5;
const SCREEN_OF_GROUP = {
  offers: 'ToAnswer',
  unanswered: 'ToAnswer',
  notices: 'Notices',
  unsent: 'Outbox',
};

/** The jobs that wait for her answer in any company, soonest first. */
export const offersOf = ({ lists }) =>
  Object.values(lists)
    .flatMap(({ jobs }) => scheduleOf(jobs).unanswered)
    .sort(byFields('start', 'id'));

export const placeAndTime = (job, format) => joined([job.propertyName, format.dayAndSpan(job)]);

export const aboutJob = ({ id, companyId }) => ({
  id,
  companyId,
  link: { companyId, collection: 'jobs', recordId: id },
});

export const offerButtons = ({ id, companyId, offerId }) => ({ companyId, jobId: id, offerId });

function summaryOf(topics) {
  const [{ group, at, link }] = topics;
  const screen = SCREEN_OF_GROUP[group];
  const lineOf = (topic, i18n) => {
    const { headline, subject } = topic.words(i18n.of(topic));
    return joined([screen !== 'ToAnswer' && headline, subject]);
  };
  return {
    id: group,
    group,
    at,
    keys: topics.flatMap(({ keys }) => keys),
    link: screen ? { companyId: link.companyId, screen } : link,
    words: (i18n) => ({
      headline: i18n.t(`notifications.many.${group}`, { count: topics.length }),
      lines: topics.slice(0, SUMMARY_LINES).map((topic) => lineOf(topic, i18n)),
    }),
  };
}

/** The values in lists, one for each name that `nameOf` gives. */
export function grouped(values, nameOf) {
  const groups = new Map();
  for (const value of values) {
    const name = nameOf(value);
    if (!groups.has(name)) groups.set(name, []);
    groups.get(name).push(value);
  }
  return [...groups.values()];
}

export const summarised = (topics) =>
  grouped(topics, ({ group, at }) => `${group}/${at}`).flatMap((group) =>
    group.length > SINGLES_MAX ? summaryOf(group) : group,
  );

/** The topic's words in her language, on its company's clock. It names the company if she has several. */
export function worded(topic, { state: { memberships = [] }, t, formatFor }) {
  const membershipOf = ({ companyId }) => memberships.find((it) => it.companyId === companyId);
  const of = (it) => ({ t, of, format: formatFor(membershipOf(it) ?? it.company ?? {}) });
  const { headline, subject, lines = [] } = topic.words(of(topic));
  const companyName = memberships.length > 1 && membershipOf(topic)?.companyName;
  return { title: joined([headline, companyName]), subject, lines };
}
