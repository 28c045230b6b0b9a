// Notices and outbox entries in words. Each takes what `useI18n` gives.

export const joined = (parts) => parts.filter(Boolean).join(' · ');

export function noticeHeadline({ kind, title }, { t }) {
  if (kind !== 'companyLost') return t(`notice.${kind}`);
  return title ? t('notice.companyLost', { name: title }) : t('errors.membership_revoked');
}

/** When a notice's job is: with its end where the notice knows that. */
export const noticeTime = ({ terms, when }, { format }) =>
  terms ? format.dayAndSpan(terms) : when && format.moment(when);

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

/** What a write or a photo is about: the job or other record, its time, and its company. */
export const subjectName = ({ title, when }, { format, namedCompany }) =>
  joined([title, when && format.moment(when), namedCompany]);
