import { randomUUID } from 'node:crypto';
import { decimal, editOf, form, listOf, required, text } from '../../../rules/fields.js';
import { OPEN_STATUSES, opensProperty } from '../../../rules/jobs.js';
import { RECORD_PHOTOS_MAX } from '../../../rules/photos.js';
import { ACCESS_FIELDS, AREA_MAX, STANDARD_AREAS } from '../../../rules/properties.js';
import { findRows, rowsWhere } from '../../db/queries.js';
import { uploading } from '../../files/upload.js';
import { Refusal } from '../../http/refusal.js';
import { sendMessage } from '../../sync/journal.js';
import { insertRow, updateRows } from '../../sync/rows.js';
import { followAddress } from '../jobs/offers.js';
import { companyRecord, forOffice, officeListRoute } from '../lists.js';
import { changePictures, dropPictures, takePicture } from '../pictures/changes.js';
import { accessProperties, PROPERTIES } from './queries.js';

const propertyFields = {
  name: required(text({ max: 120 })),
  address: required(text({ max: 300 })),
  lat: decimal(-90, 90),
  lng: decimal(-180, 180),
  areas: listOf(text({ max: AREA_MAX }), 50),
  ...Object.fromEntries(ACCESS_FIELDS.map((name) => [name, text({ max: 300 })])),
};

const OFFICE_PROPERTIES = forOffice(PROPERTIES, { fields: accessProperties });

const storedAreas = (areas) => JSON.stringify(areas?.length ? [...new Set(areas)] : STANDARD_AREAS);

const namedProperty = (context) => companyRecord(context, PROPERTIES);

const { compare } = new Intl.Collator('en', { sensitivity: 'base', ignorePunctuation: true });

/** Nobody could tell two properties with the same name and address apart. */
async function refuseDuplicate({ db, companyId }, { id, name, address }) {
  const all = await findRows(db, 'properties', { companyId });
  const twin = all.find(
    (it) => it.id !== id && compare(it.name, name) === 0 && compare(it.address, address) === 0,
  );
  if (twin) throw new Refusal('property_exists', { field: 'name', params: { id: twin.id } });
}

/** Tells each worker who may read the access details now, with the day of her first such job. */
async function announceAccess(context, { id, name: title }) {
  const jobs = await rowsWhere(context.db, 'jobs', { propertyId: id, status: OPEN_STATUSES })
    .selectAll()
    .orderBy('start', 'desc')
    .execute();
  const opening = jobs.filter((job) => opensProperty(job, Date.parse(context.now)));
  for (const [to, day] of new Map(opening.map((job) => [job.assigneeId, job.day])))
    sendMessage(context, 'properties', id, { kind: 'access_changed', title, day, to });
}

async function editProperty(context) {
  const { body } = context;
  const before = await namedProperty(context);
  const after = { ...before, ...body };
  const differs = (name) => after[name] !== before[name];
  const isAccessChanged = ACCESS_FIELDS.some(differs);
  if (['name', 'address'].some(differs)) await refuseDuplicate(context, after);
  await updateRows(context, 'properties', before.id, {
    ...body,
    areas: storedAreas(after.areas),
    accessVersion: before.accessVersion + Number(isAccessChanged),
  });
  if (isAccessChanged) await announceAccess(context, after);
  if (differs('address')) await followAddress(context, before.id);
  return namedProperty(context);
}

async function changeHousePhotos(context, change) {
  const { id, housePhotoIds } = await namedProperty(context);
  const ids = change(JSON.parse(housePhotoIds));
  if (ids.length > RECORD_PHOTOS_MAX)
    throw new Refusal('too_many_photos', { field: 'file', params: { max: RECORD_PHOTOS_MAX } });
  await updateRows(context, 'properties', id, { housePhotoIds: JSON.stringify(ids) });
  return namedProperty(context);
}

async function removeHousePhotos(context) {
  const property = await changeHousePhotos(context, () => []);
  await dropPictures(context, { propertyId: property.id });
  return property;
}

export const office = [
  {
    method: 'POST',
    path: '/office/properties',
    summary: 'Add a property',
    body: form(propertyFields),
    status: 201,
    reply: OFFICE_PROPERTIES.shape,
    async handle(context) {
      const { companyId, body } = context;
      await refuseDuplicate(context, body);
      const { id } = await insertRow(context, 'properties', {
        ...body,
        id: randomUUID(),
        companyId,
        areas: storedAreas(body.areas),
        housePhotoIds: '[]',
        accessVersion: 1,
      });
      return companyRecord(context, PROPERTIES, id);
    },
  },
  {
    method: 'PATCH',
    path: '/office/properties/:id',
    summary: 'Edit a property; null clears a field',
    body: editOf(propertyFields),
    reply: OFFICE_PROPERTIES.shape,
    handle: editProperty,
  },
  officeListRoute(OFFICE_PROPERTIES, { summary: 'List the properties' }),
  {
    method: 'POST',
    path: '/office/properties/:id/photos',
    summary: 'Add a house photo',
    ...uploading(),
    status: 201,
    reply: OFFICE_PROPERTIES.shape,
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
    reply: OFFICE_PROPERTIES.shape,
    unmanaged: true,
    handle: (context) => changePictures(context, removeHousePhotos),
  },
];
