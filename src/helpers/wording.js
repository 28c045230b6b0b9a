// Offers, notices and outbox entries in words, for cards, toasts and notifications alike. Each
// function takes `{t, format}`, as `useI18n` gives them. This file also runs in plain Node.

export const joined = (parts) => parts.filter(Boolean).join(' · ');

/** A refusal or a form's error, from its code. */
export function problemWords({ code, field, params }, { t }) {
  if (code === 'status_conflict' && params?.status)
    return t('delivery.conflict', { status: t(`status.${params.status}`) });
  return t([`errors.${code}`, 'errors.unknown'], {
    ...params,
    // A code can have words of its own for one field, under `<code>_<field>`.
    context: field,
    field: field && t(`fields.${field}`, field),
  });
}

export const typeAndPay = ({ type, payCents }, { t, format }) =>
  joined([t(`jobType.${type}`), payCents && format.money(payCents)]);

export const offerWords = (job, { format }) =>
  joined([job.propertyName, format.dayAndSpan(job), job.payCents && format.money(job.payCents)]);

const PARTICULARS = {
  supply: ({ payload, itemName }, { t }) =>
    joined([
      `${payload.quantity} × ${itemName ?? t('outbox.item')}`,
      t(`supplyAction.${payload.action}`),
    ]),
  extra: ({ payload }, { format }) => format.money(payload.amountCents),
  incident: ({ payload }, { t }) => t(`category.${payload.category}`),
};

/** What a write is: its kind, and which item or what amount. */
export const writeName = (entry, i18n) =>
  joined([i18n.t(`writes.${entry.action}`), PARTICULARS[entry.action]?.(entry, i18n)]);

/** Whether the office has a write. With an `action`, the words also say which write. */
export const deliveryWords = ({ action, state }, { t }) =>
  joined([action && t(`writes.${action}`), t(`delivery.${state}`)]);

/** The job, ticket or blocked day that a write or a notice is about. */
export const titleOf = ({ title, date }, { format }) => (date ? format.date(date) : title);

/** When its job is, with the end if that is known. */
export const timeOf = ({ terms, when }, { format }) =>
  terms ? format.dayAndSpan(terms) : when && format.moment(when);

/** Its title and time, and its company if she has several. */
export const subjectName = (subject, i18n) =>
  joined([titleOf(subject, i18n), timeOf(subject, i18n), i18n.namedCompany]);

export function noticeHeadline({ kind, title }, { t }) {
  if (kind !== 'companyLost') return t(`notice.${kind}`);
  return title ? t('notice.companyLost', { name: title }) : t('errors.membership_revoked');
}

const VALUE_WORDS = {
  status: (status, { t }) => t(`status.${status}`),
  property: ({ propertyName }) => propertyName,
  address: ({ address }) => address,
  time: (terms, { format }) => format.dayAndSpan(terms),
  type: ({ type }, { t }) => t(`jobType.${type}`),
  pay: ({ payCents }, { t, format }) =>
    typeof payCents === 'number' ? format.money(payCents) : t('notice.noPay'),
};

/** A line that compares two values, in pieces, so that a card can strike the old value through. */
export function changeWords({ type, term = type, was, now }, i18n) {
  const { t } = i18n;
  return [
    `${t(`job.${term}`)}: ${t('notice.was')} `,
    VALUE_WORDS[term](was, i18n),
    `, ${t('notice.now')} `,
    VALUE_WORDS[term](now, i18n),
  ];
}

/** One of the lines that `describeNotice` gives. Text that someone typed is left out. */
export function lineWords(line, i18n) {
  if (line.was) return changeWords(line, i18n).join('');
  if (line.type !== 'refused') return i18n.t(`notice.${line.type}`);
  const { entry } = line;
  return joined([deliveryWords(entry, i18n), entry.cause && problemWords(entry.cause, i18n)]);
}

function noticeSubject(notice, i18n) {
  if (notice.restore) return i18n.t('notice.checkAnswers');
  // A lost company is named in the headline.
  return notice.kind === 'companyLost' ? '' : joined([titleOf(notice, i18n), timeOf(notice, i18n)]);
}

/** A whole notice as plain text. */
export function noticeWords(notice, i18n) {
  return {
    headline: noticeHeadline(notice, i18n),
    subject: noticeSubject(notice, i18n),
    lines: notice.lines.slice(1).map((line) => lineWords(line, i18n)),
  };
}
