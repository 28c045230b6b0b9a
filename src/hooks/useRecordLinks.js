// A tapped toast or notification opens its record, in whichever of her companies that is.
import { useEffect } from 'react';
import { create } from 'zustand';
import { clearMessages } from '../helpers/toast';
import { watchNotificationTaps } from '../services/device/notifications';
import { changeSettings } from '../stores/settingsStore';
import { useSyncStore } from '../stores/syncStore';

/** The link waits here while its company's screens are being opened. */
export const useLinkStore = create(() => ({ link: undefined }));

/** `link` has a `companyId`, and a `screen` or a record's `collection` and `recordId`. */
export function openLink(link) {
  if (!useSyncStore.getState().lists[link.companyId]) return;
  changeSettings({ companyId: link.companyId });
  useLinkStore.setState({ link });
}

/** Follows tapped notifications while she is signed in, and leaves none of her messages to the next user. */
export function useMessagesOf(userId) {
  useEffect(() => {
    if (!userId) return;
    const stopWatching = watchNotificationTaps(openLink);
    return () => {
      stopWatching();
      clearMessages();
    };
  }, [userId]);
}
