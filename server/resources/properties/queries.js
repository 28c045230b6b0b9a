import { ACCESS_FIELDS } from '../../../rules/properties.js';
import { integer, list, maybe, number, record, string } from '../../http/shapes.js';
import { pictureUrl } from '../pictures/queries.js';

const propertyShape = record({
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

export const PROPERTIES = {
  collection: 'properties',
  shape: propertyShape,
  order: ['name', 'id'],
  present: ({ config }, rows) =>
    rows.map((row) => ({
      ...row,
      housePhotoUrls: JSON.parse(row.housePhotoIds).map((id) => pictureUrl(config, id)),
      areas: JSON.parse(row.areas),
    })),
};
