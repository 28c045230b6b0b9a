import { printTableBelow, tableOf } from '../output.js';
import { pathOf } from './client.js';
import { findAmong } from './finders.js';
import { moneyIn, newest, timeIn, WORKER } from './listing.js';

function printPayments({ payments }, office) {
  printTableBelow(payments, {
    Payment: 'id',
    Paid: timeIn(office, 'paidAt'),
    Amount: moneyIn(office, 'amountCents'),
    Voided: timeIn(office, 'voidedAt'),
  });
}

async function issue({ api, list }, { invoice, all, worker, lastDay }) {
  if ([invoice, all, worker].filter(Boolean).length !== 1)
    throw new Error('Give one of an invoice, --worker and --all.');
  const issueOne = (draft) => api.post(`${pathOf('invoices', draft)}/issue`, { lastDay });
  if (invoice) return issueOne(invoice);
  const drafts = await list('/office/invoices', { status: 'draft', userId: worker?.id });
  drafts.sort((a, b) => a.workerName.localeCompare(b.workerName));
  const issued = [];
  // One call each, so that a large payroll never holds the database. Running it again finishes it.
  for (const draft of drafts) {
    if (draft.lines.some(({ day }) => !lastDay || day <= lastDay))
      issued.push(await issueOne(draft));
  }
  return issued;
}

/** It asks the server anew, since a worker whose every job is unsettled has no draft to issue. */
async function whatWasLeftOut(issued, { worker, lastDay }, office) {
  const filters = Object.entries({ lastDay, userId: worker?.id ?? issued.userId });
  const query = new URLSearchParams(filters.filter(([, value]) => value));
  const { jobs, extras } = await office.api.get(`/office/unsettled?${query}`);
  const left = [...jobs, ...extras];
  const table = tableOf(left, {
    Id: 'id',
    Day: 'day',
    Worker: 'workerName',
    Property: 'propertyName',
    Why: ({ status, description, amountCents }) =>
      description
        ? `pending extra of ${office.showMoney(amountCents)}: ${description}`
        : `job is ${status === 'completed' ? 'completed, but lacks proof or pay' : status}`,
  });
  const remarks = [
    issued.length === 0 && 'Nothing changed: no draft has work to issue.',
    left.length > 0 && `These are not settled, and were left out. See office attention.\n${table}`,
  ];
  return remarks.filter(Boolean).join('\n');
}

export default {
  name: 'invoices',
  about: 'what each worker is owed; name an invoice by the start of its id',
  columns: (office) => ({
    Id: 'id',
    Worker: 'workerName',
    From: 'periodStart',
    To: 'periodEnd',
    Total: moneyIn(office, 'totalCents'),
    Paid: moneyIn(office, 'paidCents'),
    Status: 'status',
  }),
  commands: {
    list: newest('invoices', {
      ...WORKER,
      '--status <status>': 'draft, issued, partially_paid, paid',
    }),
    'show <invoice>': {
      about: 'show an invoice with its lines and payments',
      run: ({ api }, { invoice }) => api.get(pathOf('invoices', invoice)),
      printMore(invoice, office) {
        printTableBelow(invoice.lines, {
          Day: 'day',
          Kind: 'kind',
          For: 'label',
          Amount: moneyIn(office, 'amountCents'),
          'Job or extra': 'refId',
        });
        printPayments(invoice, office);
      },
    },
    'issue [invoice]': {
      about: 'issue a draft, or everyone’s',
      takes: {
        '--all': 'every worker’s draft',
        ...WORKER,
        '--last-day <day>': 'leave later work on a new draft',
      },
      edits: 'invoice',
      run: issue,
      remark: whatWasLeftOut,
    },
    'reopen <invoice>': {
      about: 'make an unpaid invoice her draft again, joined with the present one',
      edits: 'invoice',
      run: ({ api }, { invoice }) => api.post(`${pathOf('invoices', invoice)}/reopen`),
    },
    'pay <invoice> <amount>': {
      about: 'record a payment, such as 120.00 or 120,00',
      takes: { '--on <day>': 'when it was paid (default now)' },
      printMore: printPayments,
      run: ({ api }, { invoice, amount, on }) =>
        api.post(`${pathOf('invoices', invoice)}/payments`, { amountCents: amount, paidAt: on }),
    },
    'void-payment <invoice> <payment>': {
      about: 'take back a payment, which stays on record; `show` lists them',
      printMore: printPayments,
      async run(office, { invoice, payment }) {
        const path = pathOf('invoices', invoice);
        const before = await office.api.get(path);
        const { id, voidedAt } = findAmong('payment', payment, before.payments, (it) =>
          [office.showTime(it.paidAt), office.showMoney(it.amountCents)].join('  '),
        );
        if (voidedAt) console.error('Nothing changed: that payment was already void.');
        return voidedAt ? before : office.api.delete(`${path}/payments/${id}`);
      },
    },
    history: {
      ...newest('pay-history', { ...WORKER, '--invoice <invoice>': 'only this invoice’s' }),
      about: 'list the office’s decisions and corrections about pay, newest first',
      columns: (office) => ({
        When: timeIn(office, 'at'),
        Worker: 'workerName',
        What: ({ action }) => action.replaceAll('_', ' '),
        For: 'label',
        Before: moneyIn(office, 'beforeCents'),
        After: moneyIn(office, 'afterCents'),
        Reason: 'reason',
      }),
    },
  },
};
