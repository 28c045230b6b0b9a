import { photoForm } from '../../../rules/photos.js';
import { found, Refusal, valid } from '../../http/refusal.js';
import { shaped } from '../../http/shapes.js';
import { restate } from '../../sync/journal.js';
import { currentMark } from '../../sync/positions.js';
import { publishChanges } from '../../sync/publish.js';
import { recordOnJob, recordOnTicket, recordPrivate } from '../changes/record.js';
import { billJob } from '../invoices/billing.js';
import { propertyAtTap } from '../jobs/assignments.js';
import { companyJob } from '../jobs/queries.js';
import { lockedMembership } from '../memberships/queries.js';
import { tellOffice } from '../../sync/officeEvents.js';
import { herTicket } from '../tickets/queries.js';
import { tapTime } from '../../sync/tapTime.js';
import { photoById, photoShape, withUrl } from './queries.js';

const RECORD_TABLES = { incident: 'incidents', supply: 'supply_lines', extra: 'extras' };

/** A parent that she may add photos to, and the photo's place. Any other parent does not exist. */
async function ownParent(context, { parentType, parentId: id, propertyId, takenAt }) {
  const { db, userId, companyId, now } = context;
  if (parentType === 'ticket') return { ticket: await herTicket(context, id) };
  if (parentType === 'job') {
    const job = await companyJob(db, { companyId, id });
    const at = takenAt && tapTime(takenAt, job.createdAt, now);
    return { job, jobId: id, propertyId: await propertyAtTap(context, job, { propertyId, at }) };
  }
  return found(
    await db
      .selectFrom(RECORD_TABLES[parentType])
      .select('jobId')
      .where('id', '=', id)
      .where('userId', '=', userId)
      .where('companyId', '=', companyId)
      .executeTakeFirst(),
  );
}

async function addPhoto(context, sent, file) {
  const { db, userId, companyId, now } = context;
  const first = await photoById(db, sent.id);
  if (first?.userId === userId && first.companyId === companyId) {
    restate(context, 'photos', first.id);
    return first;
  }
  const { job, ticket, jobId = null, propertyId = null } = await ownParent(context, sent);
  if (first) throw new Refusal('id_taken', { field: 'id' });

  const photo = {
    area: null,
    ...sent,
    phase: sent.phase ?? 'proof',
    takenAt: tapTime(sent.takenAt, job?.createdAt, now),
    companyId,
    userId,
    jobId,
    propertyId,
    file,
    createdAt: now,
  };
  await db.insertInto('photos').values(photo).execute();
  if (ticket) recordOnTicket(context, ticket, 'photos', photo.id);
  else if (photo.parentType === 'extra') recordPrivate(context, 'photos', photo);
  else recordOnJob(context, 'photos', photo);
  await tellOffice(context, 'photo_added', shaped(photoShape, withUrl(context, photo)));
  if (job?.assigneeId === userId) await billJob(context, job);
  return photo;
}

/**
 * Gives the photo and her feed's mark after it. Her membership is locked, so that the photo and
 * Complete cannot each miss the other and leave the job unpaid.
 */
export async function savePhoto({ db, config, userId, companyId, now }, { file, fields }) {
  const member = await lockedMembership(db, { userId, companyId });
  if (!member) throw new Refusal('membership_revoked');
  const photo = await addPhoto({ db, config, now, ...member }, valid(photoForm, fields), file);
  await publishChanges(db, now);
  return { photo, mark: await currentMark(db, userId) };
}
