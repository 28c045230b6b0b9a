import { ITEM_KINDS, SUPPLY_STATUSES } from '../../../rules/supplies.js';
import { pathOf } from './client.js';
import { BY_JOB, byStatus, newest, TO_COME, whoAndWhere } from './listing.js';

const itemOptions = {
  '--name <name>': 'the name under its picture',
  '--kind <kind>': ITEM_KINDS.join(' or '),
};
const pathOfItem = (item) => pathOf('catalog-items', item);

const catalog = {
  name: 'catalog',
  about: 'the items that workers pick from; name one by id or whole words of its name',
  columns: () => ({
    Id: 'id',
    Name: 'name',
    Kind: 'kind',
    Picture: ({ imageUrl }) => (imageUrl ? 'yes' : 'no'),
  }),
  commands: {
    list: { about: 'list the items', run: (office) => office.list('/office/catalog-items') },
    add: {
      about: 'add an item',
      needs: itemOptions,
      run: ({ api }, options) => api.post('/office/catalog-items', options),
    },
    'edit <item>': {
      about: 'rename an item, or change its kind',
      takes: itemOptions,
      edits: 'item',
      run: ({ api }, { item, ...fields }) => api.patch(pathOfItem(item), fields),
    },
    'picture <item> <file>': {
      about: 'set an item’s picture, a JPEG, PNG or WebP',
      run: (office, { item, file }) =>
        office.sendPicture('PUT', `${pathOfItem(item)}/picture`, file),
    },
    'remove <item>': {
      about: 'take an item out of the catalogue',
      run: (office, { item }) => office.api.delete(pathOfItem(item)),
    },
  },
};

const supplies = {
  name: 'supplies',
  about: 'what workers requested or reported',
  columns: (office) => ({
    ...whoAndWhere(office),
    Item: 'itemName',
    Action: 'action',
    Quantity: 'quantity',
    Status: 'status',
    ...TO_COME,
  }),
  commands: {
    list: newest('supply-lines', { ...BY_JOB, ...byStatus(SUPPLY_STATUSES) }),
    'set <line> <status>': {
      about: `move a line to ${SUPPLY_STATUSES.join(', ')}`,
      edits: 'line',
      run: ({ api }, { line, status }) => api.patch(pathOf('supply-lines', line), { status }),
    },
  },
};

export default [catalog, supplies];
