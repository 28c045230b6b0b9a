import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { covers } from '../services/sync/cache/view';
import { useSessionStore } from '../stores/sessionStore';
import { useSyncStore } from '../stores/syncStore';
import { useMembership } from './useCompanies';

const NO_LIST = { rows: [], byId: new Map(), confirmed: new Map(), windows: [] };

const STATE_OF_PROBLEM = {
  noSignal: 'offline',
  noReply: 'offline',
  noServer: 'failed',
  appTooOld: 'failed',
};

const services = () => useSessionStore.getState().services;

export const syncNow = () => services()?.sync();

/** Why something that has not been fetched is not here: `loading`, `offline` or `failed`. */
export const useMissingState = (isHere) =>
  useSyncStore(({ problem }) => (isHere ? 'ready' : (STATE_OF_PROBLEM[problem] ?? 'loading')));

/** What `pick` makes of one of the company's lists. Its user is drawn again only when that changes. */
export function useFromList(collection, pick) {
  const { companyId } = useMembership();
  return useSyncStore(useShallow(({ lists }) => pick(lists[companyId]?.[collection] ?? NO_LIST)));
}

/** Whether a list is known for `day`, or else why not. */
export const useListState = (collection, day) =>
  useMissingState(useFromList(collection, (list) => covers(list, day)));

/** A whole list as the screen should show it, with its state. */
export const useList = (collection, day) => ({
  ...useFromList(collection, (list) => list),
  state: useListState(collection, day),
});

/** Has the lists fetched for this day too, while the screen is in front. */
export function useFocusDay(day) {
  useFocusEffect(useCallback(() => day && services()?.engine.focusOn(day), [day]));
}

export function usePullToRefresh() {
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh() {
    setRefreshing(true);
    await syncNow();
    setRefreshing(false);
  }
  return { refreshing, onRefresh };
}
