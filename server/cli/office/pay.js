import { EXTRA_STATUSES } from '../../../rules/extras.js';
import { printTable } from '../output.js';
import { pathOf } from './desk.js';
import { BY_JOB, byStatus, newest, TO_COME, whoAndWhere } from './listing.js';

const amount =
  (desk, field = 'amountCents') =>
  (row) =>
    desk.showMoney(row[field]);

const acting = (collection, verb, about) => ({
  about,
  run: ({ api }, _, id) => api.post(`${pathOf(collection, id)}/${verb}`),
});

const extras = {
  name: 'extras',
  about: 'requests for extra pay',
  columns: (desk) => ({
    ...whoAndWhere(desk),
    For: 'description',
    Amount: amount(desk),
    Minutes: 'minutes',
    Status: 'status',
    ...TO_COME,
  }),
  commands: {
    list: newest('extras', { ...BY_JOB, ...byStatus(EXTRA_STATUSES) }),
    'approve <extra>': acting(
      'extras',
      'approve',
      'approve a request, which puts it on her draft invoice',
    ),
    'reject <extra>': acting('extras', 'reject', 'reject a request'),
  },
};

const invoices = {
  name: 'invoices',
  about: 'what each worker is owed',
  columns: (desk) => ({
    Id: 'id',
    Worker: 'workerName',
    From: 'periodStart',
    To: 'periodEnd',
    Total: amount(desk, 'totalCents'),
    Paid: amount(desk, 'paidCents'),
    Status: 'status',
  }),
  commands: {
    list: newest('invoices', {
      '--worker <worker>': 'email, name or id',
      '--status <status>': 'draft, issued, partially_paid, paid',
    }),
    'show <invoice>': {
      about: 'show an invoice with its lines and payments',
      run: ({ api }, _, invoice) => api.get(pathOf('invoices', invoice)),
      printMore({ lines, payments }, desk) {
        printTable(lines, { Day: 'day', Kind: 'kind', For: 'label', Amount: amount(desk) });
        if (payments.length > 0)
          printTable(payments, {
            Paid: ({ paidAt }) => desk.showTime(paidAt),
            Amount: amount(desk),
          });
      },
    },
    'issue <invoice>': acting('invoices', 'issue', 'issue a draft'),
    'pay <invoice> <amount>': {
      about: 'record a payment, such as 120.00 or 120,00',
      run: (desk, _, invoice, typed) =>
        desk.api.post(`${pathOf('invoices', invoice)}/payments`, {
          amountCents: desk.readMoney(typed),
        }),
    },
  },
};

export default [extras, invoices];
