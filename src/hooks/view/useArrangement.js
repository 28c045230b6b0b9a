// A list with answers is arranged (sorted, and its cards sized) only at moments that she chooses.
// In between nothing in it moves, so a tap always lands on what she aimed at.
import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useDeferredValue, useEffect } from 'react';
import { AppState, useWindowDimensions } from 'react-native';
import { create } from 'zustand';

/** The screen's arrangement. */
export const ScreenArrangementContext = createContext();

/** The same, but only inside a SteadyList. */
export const ArrangementContext = createContext();

/** True inside a card whose new terms she has not looked at yet. */
export const NewTermsContext = createContext(false);

const useRequests = create(() => ({ count: 0 }));

export const rearrangeLists = () => useRequests.setState(({ count }) => ({ count: count + 1 }));

/** A value that changes when she leaves or returns to the screen or the app, or on `rearrangeLists`. */
export function useScreenArrangement() {
  const isAway = !useIsFocused();
  // She cannot see a screen that she has left, so it is arranged only once the next has been drawn.
  const hasLeft = useDeferredValue(isAway) && isAway;
  const { width, fontScale } = useWindowDimensions();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', rearrangeLists);
    return () => subscription.remove();
  }, []);
  return [hasLeft, useRequests(({ count }) => count), width, fontScale].join();
}

export default function useArrangement() {
  return useContext(ScreenArrangementContext);
}
