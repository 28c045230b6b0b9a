import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { covers } from '../services/sync/view';
import { useSessionStore } from '../stores/sessionStore';
import { useSyncStore } from '../stores/syncStore';
import { useMembership } from './useCompanies';

const NO_LIST = { rows: [], byId: new Map(), confirmed: new Map(), windows: [] };

const services = () => useSessionStore.getState().services;

export const syncNow = () => services()?.sync();

/** Why something that has not been fetched is not here: `loading`, `offline` or `failed`. */
export const useMissingState = (isHere) =>
  useSyncStore(({ offline, failing }) =>
    isHere ? 'ready' : offline ? 'offline' : failing ? 'failed' : 'loading',
  );

/** One of the company's lists as the screen should show it, and whether it is known for `day`. */
export function useList(collection, day) {
  const { companyId } = useMembership();
  const list = useSyncStore(({ lists }) => lists[companyId]?.[collection] ?? NO_LIST);
  return { ...list, state: useMissingState(covers(list, day)) };
}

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
