// A tapped toast or notification opens its record, in whichever of her companies that is.
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { create } from 'zustand';
import { clearMessages } from '../helpers/toast';
import { watchNotificationTaps } from '../services/device/notifications';
import { routeOf } from '../stores/selectors/links';
import { changeSettings } from '../stores/settingsStore';
import { useSyncStore } from '../stores/syncStore';
import { useMembership } from './useCompanies';

/** The link waits here while its company's screens are being opened. */
const useLinkStore = create(() => ({ link: undefined }));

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

/** For a screen of the company's stack that is always there. */
export function useLinkNavigation() {
  const navigation = useNavigation();
  const { companyId } = useMembership();
  const link = useLinkStore((state) => state.link);
  useEffect(() => {
    if (link?.companyId !== companyId) return;
    useLinkStore.setState({ link: undefined });
    const [name, params] = routeOf(link, useSyncStore.getState().lists[companyId]);
    navigation.dispatch(StackActions[name === 'Tabs' ? 'popTo' : 'push'](name, params));
  }, [link, companyId, navigation]);
}
