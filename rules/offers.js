// An offer is one worker's terms for one job, and never changes. Its id is random. An offer that
// carries her yes over (a raise, a new address, a correction to a completed job's pay) has the id of
// the offer that first asked for that yes, then `_` and a random part of its own.

/** The offer that asked for her yes: this one, or the first of those that it carries over. */
export const firstOfferId = (offerId) => offerId?.split('_')[0];

/** Whether her yes to this offer, and the photos that she took under it, count for the job now. */
export const offerCounts = (offerId, job) => firstOfferId(offerId) === firstOfferId(job.offerId);

const TERMS = ['propertyId', 'propertyName', 'address', 'type', 'day', 'start', 'end', 'payCents'];

/** What she knows of a job when she sees it: its offer, that offer's terms, and its status. */
export const termsOf = (job) =>
  Object.fromEntries(['offerId', 'status', ...TERMS].map((name) => [name, job[name]]));
