import i18next from 'i18next';
import { showNews } from '../helpers/toast';
import { showNotification } from '../services/device/notifications';
import { useSyncStore } from './syncStore';

/** An office decision as a local notification, or as a toast where notifications are not allowed. */
export async function tellOfficeNews({ kind, companyId, title }) {
  if (!i18next.exists(`news.${kind}`)) return;
  const body = i18next.t(`news.${kind}`, { title });
  const company = useSyncStore.getState().memberships?.find((it) => it.companyId === companyId);
  const shown = await showNotification({ title: company?.companyName, body }).catch(() => false);
  if (!shown) showNews(body);
}
