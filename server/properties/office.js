import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { decimal, editOf, form, listOf, required, text } from '../../rules/fields.js';
import { ACCESS_FIELDS, AREA_MAX, STANDARD_AREAS } from '../../rules/properties.js';
import { announceToCrew } from '../changes/announce.js';
import { paged, pageFields } from '../http/lists.js';
import { extended, list } from '../http/shapes.js';
import {
  accessProperties,
  asProperty,
  companyProperty,
  propertiesOf,
  propertyShape,
} from './queries.js';

const propertyFields = {
  name: required(text({ max: 120 })),
  address: required(text({ max: 300 })),
  lat: decimal(-90, 90),
  lng: decimal(-180, 180),
  areas: listOf(text({ max: AREA_MAX }), 50),
  ...Object.fromEntries(ACCESS_FIELDS.map((name) => [name, text({ max: 300 })])),
};

const officeShape = extended(propertyShape, accessProperties);

const storedAreas = (areas) => JSON.stringify(areas?.length ? [...new Set(areas)] : STANDARD_AREAS);

export const office = [
  {
    method: 'POST',
    path: '/office/properties',
    summary: 'Add a property',
    body: form(propertyFields),
    status: 201,
    reply: officeShape,
    async handle({ db, companyId, body }) {
      const id = randomUUID();
      const areas = storedAreas(body.areas);
      await db
        .insertInto('properties')
        .values({ ...body, id, companyId, areas, housePhotoUrls: '[]', accessVersion: 1 })
        .execute();
      return companyProperty(db, companyId, id);
    },
  },
  {
    method: 'PATCH',
    path: '/office/properties/:id',
    summary: 'Edit a property; null clears a field',
    body: editOf(propertyFields),
    reply: officeShape,
    async handle(context) {
      const { db, companyId, params, body } = context;
      const accessChanged = Number(ACCESS_FIELDS.some((name) => name in body));
      await db
        .updateTable('properties')
        .set({
          ...body,
          areas: 'areas' in body ? storedAreas(body.areas) : undefined,
          accessVersion: sql`"accessVersion" + ${accessChanged}`,
        })
        .where('id', '=', params.id)
        .where('companyId', '=', companyId)
        .execute();
      await announceToCrew(context);
      return companyProperty(db, companyId, params.id);
    },
  },
  {
    method: 'GET',
    path: '/office/properties',
    summary: 'List the properties',
    query: form(pageFields),
    reply: list(officeShape),
    handle: async ({ db, companyId, query }) =>
      (await paged(propertiesOf(db, companyId).orderBy('name').orderBy('id'), query)).map(
        asProperty,
      ),
  },
];
