// A notice joins what the office changed about a job to what of hers did not get through on it.
import { byFields } from '../../../rules/order.js';
import { COMPANY_LOST, isOfLostCompany, isWaiting } from '../../services/sync/outbox/items.js';
import { entryOf, isAnswerTo } from './entries.js';

const KIND_OF_REFUSAL = {
  job_cancelled: 'cancelled',
  job_reassigned: 'reassigned',
  job_changed: 'changed',
};

const OFFERS = ['changed', 'reoffered'];

/** An item that only told the office what she had read is of no interest to her. */
const isHerWork = ({ kind }) => kind !== COMPANY_LOST && kind !== 'noticeSeen';

const asksForAnswer = (change) => change.after?.status === 'pending';

function kindOf({ change, refused }) {
  if (change?.kind === 'changed' && !asksForAnswer(change)) return 'raised';
  const causes = refused.map(({ refusal }) => KIND_OF_REFUSAL[refusal.code]);
  return change?.kind ?? causes.filter(Boolean).at(-1) ?? 'undelivered';
}

function lostCompanyNotice({ key, companyId, refused }, { lists, photos }) {
  const loss = refused.find(({ kind }) => kind === COMPANY_LOST);
  return {
    key,
    companyId,
    kind: 'companyLost',
    title: loss?.label[0],
    company: loss?.payload,
    entries: refused.filter(isHerWork).map((item) => entryOf(item, lists)),
    photoCount: photos.filter((photo) => photo.companyId === companyId).length,
    slots: refused.map(({ slot }) => slot),
  };
}

/** What is left of a notice after her waiting `answer`, and after one that the office already has. */
function stillOpen({ key, refused, change }, job, answer) {
  const isAnswered = change && asksForAnswer(change) && job && job.status !== 'pending';
  return {
    change: isAnswered ? undefined : change,
    refused: refused.filter((item) => !(isAnswerTo(key, item) && item.seq < answer?.seq)),
  };
}

/** Gives nothing once she has answered again, except while that Accept is held for its Undo. */
function recordNotice(group, { items, lists }) {
  const { key, companyId } = group;
  const job = lists[companyId]?.jobs.byId.get(key);
  const answer = items.filter((item) => isWaiting(item) && isAnswerTo(key, item)).at(-1);
  const open = stillOpen(group, job, answer);
  const isHeld = Boolean(answer?.isHeld) && OFFERS.includes(kindOf(group));
  const { change, refused } = isHeld ? group : open;
  if (!change && refused.length === 0) return [];

  const kind = kindOf({ change, refused });
  const isOffer = OFFERS.includes(kind);
  const terms = (isOffer && job) || change?.after || change?.before;
  const [title, when] = terms ? [terms.propertyName, terms.start] : (refused[0].label ?? []);
  // A step's label holds the terms that it answered.
  const before = change?.before ?? refused.find(({ kind }) => kind === 'step')?.label?.[2];
  return {
    key,
    companyId,
    kind,
    title,
    when,
    terms,
    before: isOffer || kind === 'raised' ? before : undefined,
    change: open.change,
    offer: isOffer && job?.status === 'pending' ? job : undefined,
    heldAnswer: isHeld ? entryOf(answer, lists) : undefined,
    entries: open.refused.map((item) => entryOf(item, lists)),
    slots: open.refused.map(({ slot }) => slot),
  };
}

function groupsOf({ items, lists }) {
  const groups = new Map();
  const groupAt = (key, companyId) =>
    groups.get(key) ?? groups.set(key, { key, companyId, refused: [] }).get(key);
  for (const [companyId, { notices }] of Object.entries(lists))
    for (const change of notices.rows) groupAt(change.jobId, companyId).change = change;
  for (const item of items.filter((it) => !isWaiting(it))) {
    const { companyId, payload, slot } = item;
    const key = isOfLostCompany(item) ? companyId : (payload?.jobId ?? payload?.ticketId ?? slot);
    groupAt(key, companyId).refused.push(item);
  }
  return [...groups.values()];
}

const known = new WeakMap();

/** Every notice in a snapshot of the store, of all her companies, soonest job first. */
export function noticesOf(state) {
  if (!known.has(state)) {
    const notices = groupsOf(state).flatMap((group) =>
      group.refused.some(isOfLostCompany)
        ? lostCompanyNotice(group, state)
        : recordNotice(group, state),
    );
    const undated = notices.filter(({ when }) => !when);
    const dated = notices.filter(({ when }) => when).sort(byFields('when', 'key'));
    known.set(state, [...undated, ...dated]);
  }
  return known.get(state);
}
