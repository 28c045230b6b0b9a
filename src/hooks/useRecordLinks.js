// A tapped toast or notification opens its record, in whichever of her companies that is.
import { useEffect } from 'react';
import { create } from 'zustand';
import { clearMessages } from '../helpers/toast';
import { watchNotificationTaps } from '../services/device/notifications';
import { changeSettings } from '../stores/settingsStore';
import { useSyncStore } from '../stores/syncStore';

/** The link waits here while its company's screens are being opened. */
export const useLinkStore = create(() => ({ link: undefined }));

/**
 * `link` has a `screen`, a `day`, or a record's `collection` and `recordId`. With no `companyId` it
 * opens in the company on screen.
 */
export function openLink(link) {
  const { companyId } = link;
  if (companyId && !useSyncStore.getState().lists[companyId]) return;
  if (companyId) changeSettings({ companyId });
  useLinkStore.setState({ link });
}

/** Accept and Decline open the job, and carry her answer to it. */
function openNotification({ link, offer }, answer) {
  if (!answer) return link && openLink(link);
  const { companyId, jobId } = offer;
  openLink({ companyId, collection: 'jobs', recordId: jobId, answered: { ...offer, answer } });
}

/** Follows tapped notifications while she is signed in, and leaves none of her messages to the next user. */
export function useMessagesOf(userId) {
  useEffect(() => {
    if (!userId) return;
    const stopWatching = watchNotificationTaps(openNotification);
    return () => {
      stopWatching();
      clearMessages();
    };
  }, [userId]);
}
