import { useEffect, useState } from 'react';

/** A tap that lands sooner than this after a change was aimed at what was there before. */
export const SETTLE_MS = 700;
const NOTHING = Symbol('nothing settled');

/** False from when `value` changes until she has had time to see that it did. */
export default function useSettled(value, { atFirst = true } = {}) {
  const [settled, setSettled] = useState(atFirst ? value : NOTHING);
  useEffect(() => {
    if (settled === value) return;
    const timer = setTimeout(setSettled, SETTLE_MS, value);
    return () => clearTimeout(timer);
  }, [settled, value]);
  return settled === value;
}
