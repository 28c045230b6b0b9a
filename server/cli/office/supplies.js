import { ITEM_KINDS, SUPPLY_STATUSES } from '../../../rules/supplies.js';
import { pathOf } from './desk.js';
import { BY_JOB, byStatus, newest, TO_COME, whoAndWhere } from './listing.js';

const itemOptions = {
  '--name <name>': 'the name under its picture',
  '--kind <kind>': ITEM_KINDS.join(' or '),
};
const pathOfItem = async (desk, item) => pathOf('catalog-items', (await desk.item(item)).id);

const catalog = {
  name: 'catalog',
  about: 'the items that workers pick from; name one by name or id',
  columns: () => ({
    Id: 'id',
    Name: 'name',
    Kind: 'kind',
    Picture: ({ imageUrl }) => (imageUrl ? 'yes' : 'no'),
  }),
  commands: {
    list: { about: 'list the items', run: (desk) => desk.list('/office/catalog-items') },
    add: {
      about: 'add an item',
      needs: itemOptions,
      run: ({ api }, options) => api.post('/office/catalog-items', options),
    },
    'edit <item>': {
      about: 'rename an item, or change its kind',
      takes: itemOptions,
      run: async (desk, options, item) => desk.api.patch(await pathOfItem(desk, item), options),
    },
    'picture <item> <file>': {
      about: 'set an item’s picture, a JPEG or PNG',
      run: async (desk, _, item, file) =>
        desk.sendPicture('PUT', `${await pathOfItem(desk, item)}/picture`, file),
    },
    'remove <item>': {
      about: 'take an item out of the catalogue',
      run: async (desk, _, item) => desk.api.delete(await pathOfItem(desk, item)),
    },
  },
};

const supplies = {
  name: 'supplies',
  about: 'what workers requested or reported',
  columns: (desk) => ({
    ...whoAndWhere(desk),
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
      run: ({ api }, _, line, status) => api.patch(pathOf('supply-lines', line), { status }),
    },
  },
};

export default [catalog, supplies];
