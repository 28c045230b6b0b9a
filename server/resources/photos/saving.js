import { firstOfferId } from '../../../rules/offers.js';
import { photoForm } from '../../../rules/photos.js';
import { findRow } from '../../db/queries.js';
import { found, Refusal, valid } from '../../http/refusal.js';
import { shaped } from '../../http/shapes.js';
import { lockMember } from '../../sync/members.js';
import { tellOffice } from '../../sync/officeEvents.js';
import { cursorAfterWrite, nameToWriter } from '../../sync/publish.js';
import { insertRow } from '../../sync/rows.js';
import { tapTime } from '../../time.js';
import { billJob } from '../invoices/billing.js';
import { offerAtTap } from '../jobs/assignments.js';
import { companyJob } from '../jobs/queries.js';
import { workerRecord } from '../lists.js';
import { TICKETS } from '../tickets/queries.js';
import { photoShape, withUrl } from './queries.js';

const RECORD_TABLES = { incident: 'incidents', supply: 'supply_lines', extra: 'extras' };

/**
 * A job's photo belongs to the offer that asked for her yes. One that names an offer which the server
 * does not know, as after a restore, belongs to none.
 */
async function offerOfPhoto(context, job, { offerId, propertyId, takenAt }) {
  const named = firstOfferId(offerId);
  const offer = await offerAtTap(context, job, { offerId: named, propertyId, at: takenAt });
  const isUnknown = named && named !== offer.id;
  return { propertyId: offer.propertyId, offerId: isUnknown ? null : firstOfferId(offer.id) };
}

/** The columns that tie a photo to a parent that she may add photos to. Any other does not exist. */
async function ownParent(context, sent) {
  const { db, userId, companyId } = context;
  const { parentType, parentId: id } = sent;
  if (parentType === 'ticket') return void (await workerRecord(context, TICKETS, id));
  if (parentType === 'job') {
    const job = await companyJob(db, { companyId, id });
    return { job, jobId: id, ...(await offerOfPhoto(context, job, sent)) };
  }
  return found(await findRow(db, RECORD_TABLES[parentType], { id, userId, companyId }));
}

async function addPhoto(context, sent, file) {
  const { db, userId, companyId, now } = context;
  const first = await findRow(db, 'photos', sent.id);
  if (first?.userId === userId && first.companyId === companyId) return first;
  const { job, jobId, propertyId, offerId } = (await ownParent(context, sent)) ?? {};
  const photo = await insertRow(context, 'photos', {
    ...sent,
    phase: sent.phase ?? 'proof',
    takenAt: tapTime(sent.takenAt, job?.createdAt, now),
    companyId,
    userId,
    jobId,
    propertyId,
    offerId,
    file,
    createdAt: now,
  });
  await tellOffice(context, 'photo_added', shaped(photoShape, withUrl(context, photo)));
  if (job?.assigneeId === userId && job.status === 'completed') await billJob(context, job);
  return photo;
}

/**
 * Gives the photo, and her feed's cursor after it. Her membership is locked, so that the photo and
 * Complete cannot each miss the other and leave the job unpaid.
 */
export async function savePhoto({ db, config, userId, companyId, now }, { file, fields }) {
  const member = await lockMember(db, { userId, companyId });
  if (!member) throw new Refusal('membership_revoked');
  const context = { db, config, now, ...member };
  const photo = await addPhoto(context, valid(photoForm, fields), file);
  nameToWriter(context, 'photos', photo.id);
  return { photo, cursor: await cursorAfterWrite(context) };
}
