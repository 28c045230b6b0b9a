import { useRef, useState } from 'react';
import useSettled from './useSettled';

/** A smaller move leaves a finger on the same control. */
const HARMLESS_POINTS = 8;

function firstDifference(before, after) {
  const at = after.findIndex((key, index) => key !== before[index]);
  return at < 0 ? after.length : at;
}

/**
 * Follows a list's rows by their `keys` and heights. `hasMoved(key)` is true for a moment after a row
 * has come, changed size, or been pushed by one above it. Each row reports to `onRowLayout`.
 */
export default function useMovedRows(keys) {
  const [knownKeys, setKnownKeys] = useState(keys);
  const [move, setMove] = useState();
  const heights = useRef(new Map());
  const settled = useSettled(move);
  const firstMoved = settled ? Infinity : move.from;
  const moveFrom = (index) => setMove({ from: Math.min(index, firstMoved) });

  if (String(keys) !== String(knownKeys)) {
    setKnownKeys(keys);
    if (knownKeys.length > 0) moveFrom(firstDifference(knownKeys, keys));
  }

  return {
    hasMoved: (key) => !settled && keys.indexOf(key) >= firstMoved,
    onRowLayout(key, { width, height }) {
      // A browser measures a hidden screen's rows as empty.
      if (width === 0) return;
      const before = heights.current.get(key) ?? height;
      heights.current.set(key, height);
      if (Math.abs(height - before) > HARMLESS_POINTS) moveFrom(keys.indexOf(key));
    },
  };
}
