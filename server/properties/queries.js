import { ACCESS_FIELDS } from '../../rules/properties.js';
import { found } from '../http/refusal.js';
import { integer, list, maybe, number, record, string } from '../http/shapes.js';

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

export const asProperty = (row) => ({
  ...row,
  housePhotoUrls: JSON.parse(row.housePhotoUrls),
  areas: JSON.parse(row.areas),
});

export const propertiesOf = (db, companyId) =>
  db.selectFrom('properties').selectAll().where('companyId', '=', companyId);

export const companyProperty = async (db, companyId, id) =>
  asProperty(found(await propertiesOf(db, companyId).where('id', '=', id).executeTakeFirst()));
