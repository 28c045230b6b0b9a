import i18next from 'i18next';
import { useState } from 'react';
import { showFailure, showMessage } from '../helpers/toast';
import { isWaiting } from '../services/sync/outbox/items';
import { entryOf } from '../stores/selectors/entries';
import { photoGroupsOf } from '../stores/selectors/queuedPhotos';
import { currentServices } from '../stores/sessionStore';
import { useSyncStore } from '../stores/syncStore';
import { attempt } from './attempt';

const countUnsent = ({ items, photos }) => items.filter(isWaiting).length + photos.length;

/** What either queue still holds for the office. */
export const useUnsentCount = () => useSyncStore(countUnsent);

export function useOutbox() {
  const state = useSyncStore();
  return {
    entries: state.items.filter(isWaiting).map((item) => entryOf(item, state.lists)),
    photoGroups: photoGroupsOf(state),
    lastSyncAt: state.lastSyncAt,
  };
}

function tellResult(answered) {
  const { offline, items, photos } = useSyncStore.getState();
  if (offline) return showFailure(i18next.t('outbox.noConnection'));
  if (!answered || items.some(isWaiting)) return showFailure(i18next.t('outbox.serverFailing'));
  if (photos.length > 0)
    return showMessage(i18next.t('outbox.photosLeft', { count: photos.length }));
  showMessage(i18next.t('outbox.synced'));
}

/** Tries everything that waits, failed photos too, and tells her how it went. */
export function useSendNow() {
  const [sending, setSending] = useState(false);
  async function sendNow() {
    const services = currentServices();
    setSending(true);
    await attempt(({ engine, photos }) => Promise.all([engine.sendHeld(), photos.retryAll()]));
    tellResult(await services.sync());
    setSending(false);
  }
  return { sending, sendNow };
}
