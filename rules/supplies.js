import { form, id, oneOf, required, wholeNumber } from './fields.js';
import { photoIds } from './photos.js';

export const ITEM_KINDS = ['linen', 'supply'];
export const SUPPLY_ACTIONS = ['request', 'stained', 'torn', 'missing'];
export const SUPPLY_STATUSES = ['open', 'fulfilled', 'closed'];

const quantity = wholeNumber(1, 20);

export const supplyForm = form({
  itemId: required(id()),
  action: required(oneOf(SUPPLY_ACTIONS)),
  quantity: quantity.when('action', ([action]) =>
    action === 'request' ? required(quantity) : quantity.default(1).transform((it) => it ?? 1),
  ),
  photoIds: photoIds(),
});
