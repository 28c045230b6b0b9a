import { ACCESS_FIELDS } from '../../../rules/properties.js';
import { found } from '../../http/refusal.js';
import { integer, list, maybe, number, record, string } from '../../http/shapes.js';
import { pictureUrl } from '../pictures/queries.js';
import { herPropertyIds } from '../sight.js';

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

export const herProperties = (context) =>
  context.db.selectFrom('properties').selectAll().where('id', 'in', herPropertyIds(context));

export const propertiesFeed = {
  table: 'properties',
  shape: propertyShape,
  queries: (context) => [herProperties(context)],
  present: (context, rows) => rows.map((row) => asProperty(context, row)),
};
