import { StackActions, useNavigation } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { ActionsContext } from '../core/ActionsContext';
import { afterLatestNews } from '../stores/liveSync';
import { routeOf } from '../stores/selectors/links';
import { useSyncStore } from '../stores/syncStore';
import { useMembership } from './useCompanies';
import { useLinkStore } from './useRecordLinks';

/** Opens the link that waits for this company. For a screen of its stack that is always there. */
export default function useLinkNavigation() {
  const navigation = useNavigation();
  const { jobActions } = useContext(ActionsContext);
  const { companyId } = useMembership();
  const link = useLinkStore((state) => state.link);
  useEffect(() => {
    if (!link || (link.companyId ?? companyId) !== companyId) return;
    useLinkStore.setState({ link: undefined });
    const [name, params] = routeOf(link, useSyncStore.getState().lists[companyId]);
    navigation.dispatch(StackActions[name === 'Tabs' ? 'popTo' : 'push'](name, params));
    // The office may have changed the offer while the app was closed.
    if (link.answered) afterLatestNews(() => jobActions.answerOffer(link.answered));
  }, [link, companyId, navigation, jobActions]);
}
