import { PARENT_TYPES, PHASES } from '../../../rules/photos.js';
import { choice, instant, maybe, record, string } from '../../http/shapes.js';
import { onHerJobs } from '../records/lists.js';
import { herTickets } from '../tickets/queries.js';

export const photoShape = record({
  id: string,
  companyId: string,
  userId: string,
  parentType: choice(PARENT_TYPES),
  parentId: string,
  jobId: maybe(string),
  // Where a job's own photo was taken.
  propertyId: maybe(string),
  offerId: maybe(string),
  area: maybe(string),
  phase: choice(PHASES),
  takenAt: instant,
  remoteUrl: string,
});

export const allPhotos = (db) => db.selectFrom('photos').selectAll('photos');

export const photoById = (db, id) => allPhotos(db).where('id', '=', id).executeTakeFirst();

export const withUrl = ({ config }, photo) => ({
  remoteUrl: `${config.publicUrl}/photos/${photo.id}`,
  ...photo,
});

/** The queries for the photos of her jobs on these days, and of her tickets. Extra pay is private. */
export function herPhotos(context, { from, to, ticketsFrom }) {
  const { db, userId, maintenanceEnabled } = context;
  const ofJobs = onHerJobs(allPhotos(db), 'photos', context, { from, to }).where((it) =>
    it.or([it('parentType', '!=', 'extra'), it('photos.userId', '=', userId)]),
  );
  if (!maintenanceEnabled) return [ofJobs];
  const ticketIds = herTickets(context, ticketsFrom).select('tickets.id');
  return [
    ofJobs,
    allPhotos(db).where('parentType', '=', 'ticket').where('parentId', 'in', ticketIds),
  ];
}

export const photosFeed = {
  table: 'photos',
  shape: photoShape,
  queries: (context, { from, yearFrom }) => herPhotos(context, { from, ticketsFrom: yearFrom }),
  present: (context, rows) => rows.map((row) => withUrl(context, row)),
};
