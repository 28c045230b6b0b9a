// Why a job that she has completed is not on an invoice.
import { byFields } from '../../../rules/order.js';
import { isProofOf } from '../../../rules/photos.js';
import { photosOf } from './photos.js';

/** The ids of the jobs and extras that have a line on one of these invoices. */
export const billedIdsOf = (invoices) =>
  new Set(invoices.flatMap(({ lines }) => lines.map(({ refId }) => refId)));

/**
 * While the office waits for a completed job's photo: `coming` if one is on its way from this phone,
 * or else `missing`. Nothing once it has one, or has completed the job itself.
 */
export function proofStateOf(job, photos) {
  if (job.status !== 'completed' || job.completedBy === 'office') return undefined;
  const proof = photos.filter((photo) => isProofOf(photo, job));
  if (proof.some((it) => it.uploadState === 'uploaded')) return undefined;
  return proof.some(({ failure }) => !failure) ? 'coming' : 'missing';
}

/**
 * Her recent completed jobs that are on no invoice, oldest first, each with what it `waitsFor`: a proof
 * state, her Complete (`unsent`), or an amount (`noPay`). A job that pays 0 is never invoiced.
 */
export function unbilledJobsOf({ jobs, photos, invoices }, { queued, userId }) {
  const [since, hasInvoices] = [photos, invoices].map(({ windows }) =>
    windows.find(({ to }) => !to),
  );
  if (!since || !hasInvoices) return [];
  const billed = billedIdsOf(invoices.rows);
  function waitsFor(job) {
    if (jobs.confirmed.get(job.id)?.status !== 'completed') return 'unsent';
    const proofState = proofStateOf(
      job,
      photosOf(job.id, { uploaded: photos.rows, queued, userId }),
    );
    return proofState ?? (job.payCents == null ? 'noPay' : undefined);
  }
  return jobs.rows
    .filter(({ status, day }) => status === 'completed' && day >= since.from)
    .filter(({ id, payCents }) => !billed.has(id) && payCents !== 0)
    .map((job) => ({ ...job, waitsFor: waitsFor(job) }))
    .filter((job) => job.waitsFor)
    .sort(byFields('start'));
}
