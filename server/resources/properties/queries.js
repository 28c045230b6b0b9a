import { ACCESS_FIELDS } from '../../../rules/properties.js';
import { found } from '../../http/refusal.js';
import { integer, list, maybe, number, record, string } from '../../http/shapes.js';
import { pictureUrl } from '../pictures/queries.js';

export const propertyShape = record({
  id: string,
  companyId: string,
  name: string,
  address: string,
  lat: maybe(number),
  lng: maybe(number),
  housePhotoUrls: list(string),
  areas: list(string),
  // Rises when the office changes an access field, so that a phone knows to fetch them again.
  accessVersion: integer,
});

export const accessProperties = Object.fromEntries(
  ACCESS_FIELDS.map((name) => [name, maybe(string)]),
);

export const asProperty = ({ config }, row) => ({
  ...row,
  housePhotoUrls: JSON.parse(row.housePhotoIds).map((id) => pictureUrl(config, id)),
  areas: JSON.parse(row.areas),
});

export const propertiesOf = ({ db, companyId }) =>
  db.selectFrom('properties').selectAll().where('companyId', '=', companyId);

export const companyProperty = async (context, id) =>
  asProperty(context, found(await propertiesOf(context).where('id', '=', id).executeTakeFirst()));

export const propertyIdsOfHerJobs = ({ db, userId, companyId }) =>
  db
    .selectFrom('jobs')
    .select('propertyId')
    .where('assigneeId', '=', userId)
    .where('jobs.companyId', '=', companyId);

export function herProperties(context) {
  const { db, userId, companyId } = context;
  const ofTickets = db
    .selectFrom('tickets')
    .select('propertyId')
    .where('openedBy', '=', userId)
    .where('tickets.companyId', '=', companyId);
  return db
    .selectFrom('properties')
    .selectAll()
    .where('id', 'in', propertyIdsOfHerJobs(context).union(ofTickets));
}

export const wasOnceHerProperty = ({ db, userId, companyId }, propertyId) =>
  db
    .selectFrom('former_assignees')
    .innerJoin('jobs', 'jobs.id', 'jobId')
    .select('jobId')
    .where('userId', '=', userId)
    .where('companyId', '=', companyId)
    .where('propertyId', '=', propertyId)
    .executeTakeFirst();
