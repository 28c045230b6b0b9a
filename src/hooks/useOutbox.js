import i18next from 'i18next';
import { useState } from 'react';
import { showFailure, showMessage } from '../helpers/toast';
import { isUnsent } from '../services/sync/outbox/items';
import { entryOf } from '../stores/selectors/entries';
import { photoGroupsOf } from '../stores/selectors/queuedPhotos';
import { currentServices } from '../stores/sessionStore';
import { useSyncStore } from '../stores/syncStore';
import { attempt } from './attempt';

const countUnsent = ({ items, photos }) => items.filter(isUnsent).length + photos.length;

/** What either queue still holds for the office. */
export const useUnsentCount = () => useSyncStore(countUnsent);

export function useOutbox() {
  const state = useSyncStore();
  return {
    entries: state.items.filter(isUnsent).map((item) => entryOf(item, state.lists)),
    photoGroups: photoGroupsOf(state),
    lastSyncAt: state.lastSyncAt,
  };
}

const PROBLEM_WORDS = {
  noSignal: 'outbox.noConnection',
  noReply: 'outbox.noReply',
  noServer: 'outbox.serverFailing',
  appTooOld: 'outbox.appTooOld',
};

function tellResult() {
  const { problem, items, photos } = useSyncStore.getState();
  const forWifi = photos.filter(({ uploadState }) => uploadState === 'wifi').length;
  if (problem) return showFailure(i18next.t(PROBLEM_WORDS[problem]));
  if (items.some(isUnsent)) return showFailure(i18next.t('outbox.stuck'));
  if (forWifi > 0) return showMessage(i18next.t('upload.wifiOnly', { count: forWifi }));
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
    await services.sync();
    tellResult();
    setSending(false);
  }
  return { sending, sendNow };
}
