import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { decimal, editOf, form, listOf, required, text } from '../../../rules/fields.js';
import { RECORD_PHOTOS_MAX } from '../../../rules/photos.js';
import { ACCESS_FIELDS, AREA_MAX, STANDARD_AREAS } from '../../../rules/properties.js';
import { recordProperty } from '../changes/record.js';
import { uploading } from '../../files/upload.js';
import { paged, pageFields } from '../../http/lists.js';
import { found, Refusal } from '../../http/refusal.js';
import { extended, list } from '../../http/shapes.js';
import { changePictures, dropPictures, takePicture } from '../pictures/changes.js';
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

const lockedProperty = async (context) =>
  found(
    await propertiesOf(context).where('id', '=', context.params.id).forUpdate().executeTakeFirst(),
  );

async function changeHousePhotos(context, change) {
  const { db } = context;
  const row = await lockedProperty(context);
  const ids = change(JSON.parse(row.housePhotoIds));
  if (ids.length > RECORD_PHOTOS_MAX)
    throw new Refusal('too_many_photos', { field: 'file', params: { max: RECORD_PHOTOS_MAX } });
  const housePhotoIds = JSON.stringify(ids);
  await db.updateTable('properties').set({ housePhotoIds }).where('id', '=', row.id).execute();
  recordProperty(context, row.id);
  return asProperty(context, { ...row, housePhotoIds });
}

async function removeHousePhotos(context) {
  const property = await changeHousePhotos(context, () => []);
  await dropPictures(context, 'propertyId', property.id);
  return property;
}

export const office = [
  {
    method: 'POST',
    path: '/office/properties',
    summary: 'Add a property',
    body: form(propertyFields),
    status: 201,
    reply: officeShape,
    async handle(context) {
      const { db, companyId, body } = context;
      const id = randomUUID();
      const areas = storedAreas(body.areas);
      await db
        .insertInto('properties')
        .values({ ...body, id, companyId, areas, housePhotoIds: '[]', accessVersion: 1 })
        .execute();
      return companyProperty(context, id);
    },
  },
  {
    method: 'PATCH',
    path: '/office/properties/:id',
    summary: 'Edit a property; null clears a field',
    body: editOf(propertyFields),
    reply: officeShape,
    async handle(context) {
      const { db, params, body } = context;
      const before = await lockedProperty(context);
      const differs = (name) => name in body && body[name] !== before[name];
      const accessChanged = Number(ACCESS_FIELDS.some(differs));
      await db
        .updateTable('properties')
        .set({
          ...body,
          areas: 'areas' in body ? storedAreas(body.areas) : undefined,
          accessVersion: sql`"accessVersion" + ${accessChanged}`,
        })
        .where('id', '=', params.id)
        .execute();
      recordProperty(context, params.id, { isRenamed: differs('name') });
      return companyProperty(context, params.id);
    },
  },
  {
    method: 'GET',
    path: '/office/properties',
    summary: 'List the properties',
    query: form(pageFields),
    reply: list(officeShape),
    async handle(context) {
      const rows = await paged(propertiesOf(context).orderBy('name').orderBy('id'), context.query);
      return rows.map((row) => asProperty(context, row));
    },
  },
  {
    method: 'POST',
    path: '/office/properties/:id/photos',
    summary: 'Add a house photo',
    ...uploading(),
    status: 201,
    reply: officeShape,
    handle: (context) =>
      takePicture(
        context,
        (inside, id) => changeHousePhotos(inside, (ids) => [...ids, id]),
        context.params.id,
      ),
  },
  {
    method: 'DELETE',
    path: '/office/properties/:id/photos',
    summary: 'Remove a property’s house photos',
    reply: officeShape,
    unmanaged: true,
    handle: (context) => changePictures(context, removeHousePhotos),
  },
];
