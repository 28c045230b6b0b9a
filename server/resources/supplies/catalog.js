import { randomUUID } from 'node:crypto';
import { editOf, form, oneOf, required, text } from '../../../rules/fields.js';
import { ITEM_KINDS } from '../../../rules/supplies.js';
import { uploading } from '../../files/upload.js';
import { found } from '../../http/refusal.js';
import { choice, maybe, record, string } from '../../http/shapes.js';
import { insertRow, updateRows } from '../../sync/rows.js';
import { companyRecord, listRoute, officeListRoute } from '../lists.js';
import { changePictures, dropPictures, takePicture } from '../pictures/changes.js';
import { pictureUrl } from '../pictures/queries.js';

const itemShape = record({
  id: string,
  companyId: string,
  name: string,
  imageUrl: maybe(string),
  kind: choice(ITEM_KINDS),
});
const itemFields = { name: required(text({ max: 80 })), kind: required(oneOf(ITEM_KINDS)) };

export const ITEMS = {
  collection: 'catalog',
  shape: itemShape,
  order: ['kind', 'name', 'id'],
  present: ({ config }, rows) =>
    rows.map((row) => ({ ...row, imageUrl: pictureUrl(config, row.imageId) })),
};

/** Drops the item's picture if `values` gives it another, or none. */
async function updateItem(context, values) {
  const { id, imageId, retired } = await companyRecord(context, ITEMS);
  found(!retired || !values.imageId);
  if (imageId && 'imageId' in values) await dropPictures(context, imageId);
  await updateRows(context, 'catalog_items', id, values);
  return companyRecord(context, ITEMS, id);
}

export const worker = [listRoute(ITEMS, { summary: 'The catalogue' })];

export const office = [
  officeListRoute(ITEMS, { summary: 'The catalogue', only: { retired: 0 } }),
  {
    method: 'POST',
    path: '/office/catalog-items',
    summary: 'Add an item to the catalogue',
    body: form(itemFields),
    status: 201,
    reply: itemShape,
    async handle(context) {
      const { companyId, body } = context;
      const item = { ...body, id: randomUUID(), companyId, retired: 0 };
      await insertRow(context, 'catalog_items', item);
      return { ...item, imageUrl: null };
    },
  },
  {
    method: 'PATCH',
    path: '/office/catalog-items/:id',
    summary: 'Rename an item, or change its kind',
    body: editOf(itemFields),
    reply: itemShape,
    handle: (context) => updateItem(context, context.body),
  },
  {
    method: 'DELETE',
    path: '/office/catalog-items/:id',
    summary: 'Take an item out of the catalogue; lines that name it stay',
    reply: itemShape,
    unmanaged: true,
    handle: (context) =>
      changePictures(context, (inside) => updateItem(inside, { retired: 1, imageId: null })),
  },
  {
    method: 'PUT',
    path: '/office/catalog-items/:id/picture',
    summary: 'Set an item’s picture',
    ...uploading(),
    reply: itemShape,
    handle: (context) => takePicture(context, (inside, imageId) => updateItem(inside, { imageId })),
  },
];
