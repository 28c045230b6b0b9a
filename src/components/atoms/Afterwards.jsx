import { useDeferredValue } from 'react';

/** The lower part of a long page, drawn once its top is on screen. */
export default function Afterwards({ children }) {
  return useDeferredValue(true, false) && children;
}
