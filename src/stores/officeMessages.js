import i18next from 'i18next';
import { createFormat } from '../helpers/format';
import { queueOfficeMessage } from '../helpers/toast';
import { showNotification } from '../services/device/notifications';
import { useSyncStore } from './syncStore';

/** The office's message as a local notification, or as a toast where notifications are not allowed. */
export async function showOfficeMessage({ kind, companyId, title, day, collection, recordId }) {
  if (!i18next.exists(`messages.${kind}`)) return;
  const { memberships = [] } = useSyncStore.getState();
  const { companyName } = memberships.find((it) => it.companyId === companyId) ?? {};
  const subject = [title, day && createFormat(i18next.language, {}).shortDay(day)];
  const text = [i18next.t(`messages.${kind}`), subject.filter(Boolean).join(' · ')]
    .filter(Boolean)
    .join(': ');
  // A notification's data can hold no null.
  const link = Object.fromEntries(
    Object.entries({ companyId, collection, recordId, day }).filter(([, value]) => value),
  );
  const notification = { title: companyName, body: text, data: link };
  if (await showNotification(notification).catch(() => false)) return;
  queueOfficeMessage({ title: memberships.length > 1 ? companyName : undefined, text, link });
}
