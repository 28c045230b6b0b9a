// A notice is the difference between the offer that she knew and the job as it stands.
import { isCommitted } from './jobs.js';

/** The refusals that say what the office did, and the headline of each when nothing more is known. */
const OFFICE_REFUSALS = {
  job_cancelled: 'cancelled',
  job_reassigned: 'reassigned',
  job_changed: 'changed',
};

const payOf = (terms) => terms.payCents ?? 0;

/** Terms that an older release kept have no property id and no address. */
const TERM_DIFFERS = {
  property: (was, now) =>
    was.propertyId && now.propertyId
      ? was.propertyId !== now.propertyId
      : was.propertyName !== now.propertyName,
  address: (was, now) => Boolean(was.address && now.address) && was.address !== now.address,
  time: (was, now) => was.start !== now.start || was.end !== now.end,
  type: (was, now) => was.type !== now.type,
  pay: (was, now) => payOf(was) !== payOf(now),
};

const changedTerms = (known, job) =>
  known && job ? Object.keys(TERM_DIFFERS).filter((term) => TERM_DIFFERS[term](known, job)) : [];

function termsHeadline(known, job) {
  const [term, ...others] = changedTerms(known, job);
  if (!term) return undefined;
  if (others.length > 0) return 'changed';
  if (term === 'address') return 'addressChanged';
  if (term !== 'pay') return 'changed';
  if (job.status === 'completed') return 'payCorrected';
  return payOf(job) > payOf(known) ? 'raised' : 'changed';
}

function offerHeadline(known, job, refused) {
  const isNew = known?.offerId
    ? known.offerId !== job.offerId
    : !refused || refused.code in OFFICE_REFUSALS;
  if (!isNew) return undefined;
  if (!known) return 'changed';
  if (known.status === 'completed') return 'reopened';
  return termsHeadline(known, job) ?? 'reoffered';
}

/** What the office did, if it did anything that she does not know of. */
function officeHeadline({ known, job, refused }) {
  if (job === undefined) return OFFICE_REFUSALS[refused?.code];
  if (job === null) return refused?.code === 'not_found' ? undefined : 'reassigned';
  if (job.status === 'pending') return offerHeadline(known, job, refused);
  if (job.status === 'cancelled') return known?.status === 'cancelled' ? undefined : 'cancelled';
  if (job.completedBy === 'office' && known?.status !== 'completed') return 'completed';
  return termsHeadline(known, job);
}

/** What the job asks of her now. */
function nextLine(job, kind) {
  if (job.status === 'pending') return 'answerAgain';
  if (job.releaseReason) return 'releaseWaiting';
  return isCommitted(job) && kind !== 'restored' && 'stillYours';
}

function restoreLines(known, job) {
  if (job === null) return [{ type: 'missing' }];
  const differs = known && job && known.status !== job.status;
  return differs ? [{ type: 'status', was: known.status, now: job.status }] : [];
}

function refusalLine({ step, code }, job) {
  const status = code === 'status_conflict' ? job?.status : undefined;
  return { type: 'refused', step, code, status };
}

/**
 * Every line of a notice, or nothing if there is no difference to tell.
 * - `known`: the terms that she last answered or dismissed, as `termsOf` gives them.
 * - `job`: as it stands; null if it is no longer hers, and undefined if the phone cannot tell.
 * - `refused`: `{step, code}`, her latest answer that the office did not take.
 * - `releaseRefusal`: the office's message, if it turned down her request to be released.
 * - `isRestored`: the difference is there because the server went back to a backup.
 *
 * Gives `{kind, terms, lines}`. `terms` name the job as she will recognise it, and the first line is
 * the headline, whose `type` is the `kind`.
 */
export function describeNotice({ known, job, refused, releaseRefusal, isRestored }) {
  const headline = isRestored ? 'restored' : officeHeadline({ known, job, refused });
  const isOver = !job || headline === 'cancelled';
  const isKept = releaseRefusal && job?.status === 'accepted' && !job.releaseReason;
  const changes = headline && !isOver ? changedTerms(known, job) : [];
  const next = (headline || isKept) && !isOver && nextLine(job, headline);
  const lines = [
    headline && { type: headline },
    ...(isRestored ? restoreLines(known, job) : []),
    ...changes.map((term) => ({ type: 'term', term, was: known, now: job })),
    isKept && { type: 'releaseRefused', message: releaseRefusal },
    refused && !headline && !isKept && { type: 'undelivered' },
    next && { type: next },
    refused && refusalLine(refused, job),
  ].filter(Boolean);
  if (lines.length === 0) return undefined;
  return { kind: lines[0].type, terms: (isOver && known) || job || undefined, lines };
}
