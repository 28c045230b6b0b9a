import { randomUUID } from 'node:crypto';
import { editOf, form, oneOf, required, text } from '../../../rules/fields.js';
import { ITEM_KINDS } from '../../../rules/supplies.js';
import { recordForCrew } from '../../sync/journal.js';
import { uploading } from '../../files/upload.js';
import { paged, pageFields } from '../../http/lists.js';
import { found } from '../../http/refusal.js';
import { choice, list, maybe, record, string } from '../../http/shapes.js';
import { changePictures, dropPictureOf, takePicture } from '../pictures/changes.js';
import { pictureUrl } from '../pictures/queries.js';

const itemShape = record({
  id: string,
  companyId: string,
  name: string,
  imageUrl: maybe(string),
  kind: choice(ITEM_KINDS),
});
const itemFields = { name: required(text({ max: 80 })), kind: required(oneOf(ITEM_KINDS)) };

const asItem = ({ config }, row) => ({ ...row, imageUrl: pictureUrl(config, row.imageId) });

async function updateItem(context, values) {
  const { db, companyId, params } = context;
  const row = await db
    .updateTable('catalog_items')
    .set({ companyId, ...values })
    .where('id', '=', params.id)
    .where('companyId', '=', companyId)
    .returningAll()
    .executeTakeFirst();
  recordForCrew(context, 'catalog', found(row).id);
  // Supply lines carry their item's name.
  if (values.name) recordForCrew(context, 'supplyLines');
  return asItem(context, row);
}

const itemsOf = ({ db, companyId }) =>
  db
    .selectFrom('catalog_items')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('retired', '=', 0);

async function setPicture(context, imageId) {
  const pictures = itemsOf(context).clearSelect().select('imageId as pictureId');
  await dropPictureOf(context, context.params.id, pictures);
  return updateItem(context, { imageId });
}

async function retire(context) {
  const { db, companyId, params } = context;
  const pictures = db
    .selectFrom('catalog_items')
    .select('imageId as pictureId')
    .where('companyId', '=', companyId);
  await dropPictureOf(context, params.id, pictures);
  return updateItem(context, { retired: 1, imageId: null });
}

export const catalogFeed = {
  table: 'catalog_items',
  shape: itemShape,
  queries: (context) => [itemsOf(context)],
  present: (context, rows) => rows.map((row) => asItem(context, row)),
};

const listing = (path) => ({
  method: 'GET',
  path,
  summary: 'The catalogue',
  query: form(pageFields),
  reply: list(itemShape),
  async handle(context) {
    const items = itemsOf(context);
    return (await paged(items.orderBy('kind').orderBy('name').orderBy('id'), context.query)).map(
      (row) => asItem(context, row),
    );
  },
});

export const worker = [listing('/catalog-items')];

export const office = [
  listing('/office/catalog-items'),
  {
    method: 'POST',
    path: '/office/catalog-items',
    summary: 'Add an item to the catalogue',
    body: form(itemFields),
    status: 201,
    reply: itemShape,
    async handle(context) {
      const { db, companyId, body } = context;
      const item = { ...body, id: randomUUID(), companyId, retired: 0 };
      await db.insertInto('catalog_items').values(item).execute();
      recordForCrew(context, 'catalog', item.id);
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
    handle: (context) => changePictures(context, retire),
  },
  {
    method: 'PUT',
    path: '/office/catalog-items/:id/picture',
    summary: 'Set an item’s picture',
    ...uploading(),
    reply: itemShape,
    handle: (context) => takePicture(context, setPicture),
  },
];
