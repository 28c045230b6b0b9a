import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { routeOf } from '../stores/selectors/links';
import { useSyncStore } from '../stores/syncStore';
import { useMembership } from './useCompanies';
import { useLinkStore } from './useRecordLinks';

/** Opens the link that waits for this company. For a screen of its stack that is always there. */
export default function useLinkNavigation() {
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
