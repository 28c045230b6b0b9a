import { field, form, required, text, wholeNumber } from './fields.js';
import { readAmount } from './money.js';
import { photoIds } from './photos.js';

export const EXTRA_STATUSES = ['pending', 'approved', 'rejected'];

const amountCents = wholeNumber(1, 100_000, 'amount_out_of_range');

export const extraForm = form({
  description: required(text({ min: 5, max: 500 })),
  amountCents: required(amountCents, 'amount_out_of_range'),
  minutes: wholeNumber(1, 1440),
  photoIds: photoIds(),
});

/** The same form as she types it, with the amount in whole units and either decimal mark. */
export function typedExtraForm(currency) {
  const typedAmount = field(
    {},
    {
      read: (typed) => readAmount(typed, currency).cents ?? typed,
      fault: (amount) =>
        typeof amount === 'string'
          ? readAmount(amount, currency)
          : !amountCents.isValidSync(amount) && { code: 'amount_out_of_range' },
    },
  );
  return extraForm.shape({ amountCents: typedAmount });
}
