// The notices on her screen. One job has at most one: what the office changed, and what of hers it refused.
import { describeNotice } from '../../../rules/notices.js';
import { byFields } from '../../../rules/order.js';
import { covers } from '../../services/sync/cache/view.js';
import {
  COMPANY_LOST,
  isOfLostCompany,
  isSilent,
  isWaiting,
} from '../../services/sync/outbox/items.js';
import { isAnswered } from './delivery.js';
import { entryOf, isAnswerTo } from './entries.js';

/** An item that only tells the office what she has read is no loss to her. */
const isOwnWork = (item) => ![COMPANY_LOST, 'noticeSeen'].includes(item.kind) && !isSilent(item);

/** These say what the office had done at the time. The notice's other lines say how it is now. */
const OFFICE_CODES = ['job_cancelled', 'job_reassigned', 'job_changed'];

const headlineOnly = (kind) => ({ kind, lines: [{ type: kind }] });
const slotsOf = (items) => items.map(({ slot }) => slot);

function lostCompanyNotice({ key, companyId, refused }, { lists, photos }) {
  const loss = refused.find(({ kind }) => kind === COMPANY_LOST);
  return {
    ...headlineOnly('companyLost'),
    key,
    companyId,
    title: loss?.label[0],
    company: loss?.payload,
    entries: refused.filter(isOwnWork).map((item) => entryOf(item, lists)),
    photoCount: photos.filter((photo) => photo.companyId === companyId).length,
    slots: slotsOf(refused),
  };
}

/** The terms that she last acted on: those in the office's notice, or those of a later refused answer. */
function knownTerms(before, answer) {
  const answered = answer?.label?.[2];
  if (!before || !answered) return before ?? answered;
  const isLater =
    answered.offerId !== before.offerId && answer.payload.updatedAt >= before.offeredAt;
  return isLater ? answered : before;
}

/** The job as it is now: null if it is no longer hers, and undefined if the phone cannot tell. */
function currentJob(jobId, jobs, day, change) {
  const job = jobs?.byId.get(jobId) ?? change?.after;
  // A job that an older release cached has no `completedBy`.
  if (job) return change?.kind === 'completed' ? { completedBy: 'office', ...job } : job;
  return change || (jobs && covers(jobs, day)) ? null : undefined;
}

/** A restored server has lost the offer that she answered, or the office's change that voided her answer. */
const wasLostInRestore = (answer, known, job) =>
  Boolean(answer?.predatesRestore && job) &&
  known === answer.label?.[2] &&
  job.status !== 'cancelled' &&
  (known?.offerId !== job.offerId || OFFICE_CODES.includes(answer.refusal.code));

/** A refused answer's entry, with a cause that is still true of the job. */
function withCurrentCause(entry, job) {
  const code = entry.cause?.code;
  if (code === 'status_conflict' && job)
    return { ...entry, cause: { code, params: { status: job.status } } };
  const mayBeOutdated = code === 'status_conflict' || OFFICE_CODES.includes(code);
  return mayBeOutdated ? { ...entry, cause: undefined } : entry;
}

/** Leaves out what she has dealt with by answering again, whether or not the office has that answer yet. */
function stillOpen({ key, change, refused }, job, items) {
  const waiting = items.findLast((item) => isWaiting(item) && isAnswerTo(key, item));
  return {
    change: change?.after?.status === 'pending' && job && isAnswered(job) ? undefined : change,
    refused: refused.filter((item) => !(isAnswerTo(key, item) && item.seq < waiting?.seq)),
  };
}

/** The notice of one job, ticket or other record, or none if nothing is left to tell. */
function recordNotice(group, { items, lists }) {
  const { key, companyId } = group;
  const jobs = lists[companyId]?.jobs;
  const { change, refused } = stillOpen(group, jobs?.byId.get(key), items);
  const answer = refused.findLast((item) => isAnswerTo(key, item));
  const known = knownTerms(change?.before, answer);
  // An answer that an older release queued may have kept only the job's start.
  const day = known?.day ?? answer?.label?.[1]?.slice(0, 10);
  const job = currentJob(key, jobs, day, change);
  const entries = refused.map((item) =>
    isAnswerTo(key, item) ? withCurrentCause(entryOf(item, lists), job) : entryOf(item, lists),
  );
  const entry = entries[refused.indexOf(answer)];
  const described =
    (change || answer) &&
    describeNotice({
      known,
      job,
      refused: answer && { step: entry.action, code: answer.refusal.code },
      releaseRefusal: change?.releaseRefusal,
      isRestored: wasLostInRestore(answer, known, job),
    });
  if (!described && refused.length === 0) return [];

  const { kind, terms, lines } = described ?? headlineOnly('undelivered');
  const asksForAnswer = lines.some(({ type }) => type === 'answerAgain');
  return {
    key,
    companyId,
    kind,
    terms,
    lines: lines.map((line) => (line.type === 'refused' ? { ...line, entry } : line)),
    title: terms?.propertyName ?? entries[0]?.title,
    when: terms?.start ?? entries[0]?.when,
    date: entries[0]?.date,
    known,
    change,
    offer: asksForAnswer ? jobs?.byId.get(key) : undefined,
    entries,
    slots: slotsOf(refused),
  };
}

/** How a job differs from what she `had` before the restore, or nothing if she neither had nor has it. */
function restoredJob({ jobId, companyId, had, now }, lists) {
  const job = currentJob(jobId, lists[companyId].jobs, (now ?? had).day);
  if (!(had || job)) return [];
  const [, ...lines] = describeNotice({ known: had, job, isRestored: true }).lines;
  return {
    jobId,
    companyId,
    terms: had ?? job,
    lines: had ? lines : [{ type: 'returned' }, ...lines],
  };
}

/** One for all her companies, since they share the server that was restored. */
function restoreNotice({ restore, memberships, lists }) {
  const isOfKnownCompany = ({ companyId }) => companyId in lists;
  const jobs = restore.jobs.filter(isOfKnownCompany).flatMap((job) => restoredJob(job, lists));
  return {
    ...headlineOnly('restored'),
    key: `restore ${restore.id}`,
    companyId: (jobs[0] ?? memberships?.[0])?.companyId,
    restore: { jobs, missing: restore.missing.filter(isOfKnownCompany) },
    entries: [],
    slots: [],
  };
}

/** The office's notices and her refused writes, by record. All that is left of a lost company is one group. */
function groupsOf({ items, lists }) {
  const groups = new Map();
  const groupAt = (key, companyId) =>
    groups.get(key) ?? groups.set(key, { key, companyId, refused: [] }).get(key);
  for (const [companyId, { notices }] of Object.entries(lists))
    for (const change of notices.rows) groupAt(change.jobId, companyId).change = change;
  const lost = new Set(items.filter(isOfLostCompany).map(({ companyId }) => companyId));
  for (const item of items.filter((it) => !isWaiting(it))) {
    const { companyId, payload, slot } = item;
    const isLeftOver = isOfLostCompany(item) || (lost.has(companyId) && !lists[companyId]);
    const key = isLeftOver ? companyId : (payload?.jobId ?? payload?.ticketId ?? slot);
    groupAt(key, companyId).refused.push(item);
  }
  return [...groups.values()];
}

function allNotices(state) {
  const notices = groupsOf(state).flatMap((group) =>
    group.refused.some(isOfLostCompany)
      ? lostCompanyNotice(group, state)
      : recordNotice(group, state),
  );
  return [
    ...(state.restore ? [restoreNotice(state)] : []),
    ...notices.filter(({ when }) => !when),
    ...notices.filter(({ when }) => when).sort(byFields('when', 'key')),
  ];
}

const noticesByState = new WeakMap();

/** Every notice in a snapshot of the store, of all her companies, soonest job first. */
export function noticesOf(state) {
  if (!noticesByState.has(state)) noticesByState.set(state, allNotices(state));
  return noticesByState.get(state);
}
