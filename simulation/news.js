// The model's own account of what a notice must say.

export const currentOffer = (job) => job.offers.at(-1);

const VALUES = {
  property: ({ propertyId }) => propertyId,
  address: ({ address }) => address,
  time: ({ start, end }) => start + end,
  type: ({ type }) => type,
  pay: ({ payCents }) => payCents,
};

const changesBetween = (was, now) =>
  Object.keys(VALUES).filter((term) => VALUES[term](was) !== VALUES[term](now));

function headlineOf(known, job, changes) {
  const isAskedAgain = job.status === 'pending' && known.offer.id !== currentOffer(job).id;
  if (isAskedAgain && known.status === 'completed') return 'reopened';
  if (job.isCompletedByOffice && known.status !== 'completed') return 'completed';
  if (changes.length === 0) return isAskedAgain ? 'reoffered' : undefined;
  if (String(changes) === 'address') return 'addressChanged';
  if (String(changes) !== 'pay') return 'changed';
  if (job.status === 'completed') return 'payCorrected';
  return currentOffer(job).payCents > known.offer.payCents ? 'raised' : 'changed';
}

function whatNext({ status, release }) {
  if (status === 'pending') return 'answerAgain';
  if (release) return 'releaseWaiting';
  return status === 'accepted' || status === 'in_progress' ? 'stillYours' : undefined;
}

/**
 * What a worker who knows `{offer, status, refusal}` must be told of a job, if anything: a `headline`,
 * the offer that it is `about`, the terms that are `changes`, whether her release `isRefused`, and what is `next`.
 */
export function newsOf(known, job, userId) {
  const lost = (headline) => ({ headline, about: known.offer, changes: [] });
  if (job.assignee !== userId) return lost('reassigned');
  if (job.status === 'cancelled')
    return known.status === 'cancelled' ? undefined : lost('cancelled');

  const about = currentOffer(job);
  const changes = changesBetween(known.offer, about);
  const isRefused = Boolean(known.refusal) && job.status === 'accepted' && !job.release;
  const headline = headlineOf(known, job, changes);
  if (!headline && !isRefused) return undefined;
  return { headline, about, changes, isRefused, next: whatNext(job) };
}
