// A kind of write says what it `provides` and what it `needs`. A photo needs its parent.
import { hasTakenEffect, isSameRecord, isStuck, isWaiting } from './items.js';
import { KINDS } from './kinds/index.js';
import { recordKey } from './kinds/shared.js';

const providedBy = ({ kind, payload }) => KINDS[kind]?.provides?.(payload);
const neededBy = ({ kind, payload }) => KINDS[kind]?.needs?.(payload);

export const isParentOf = (item, { companyId, parentType, parentId }) =>
  item.companyId === companyId && providedBy(item) === recordKey(parentType, parentId);

const mustFollow = (later, item) =>
  isSameRecord(later, item) ||
  (later.companyId === item.companyId && neededBy(later) && neededBy(later) === providedBy(item));

/** Sets `isBlocked` on the items that must wait for a stuck one. The others stay the same objects. */
export function markBlocked(items) {
  const setAside = [];
  return items.map((item) => {
    const isBlocked = isWaiting(item) && setAside.some((it) => mustFollow(item, it));
    if (isBlocked || isStuck(item)) setAside.push(item);
    return isBlocked === Boolean(item.isBlocked) ? item : { ...item, isBlocked };
  });
}

/**
 * The later writes and the queued photos that cannot arrive without this item, and so go with it.
 * A refused job step has none: the server may have that status from her other phone.
 */
export function dependentsOf(first, { items, photos, lists }) {
  const matters = providedBy(first) && (isWaiting(first) || KINDS[first.kind].addsRecord);
  if (!matters || hasTakenEffect(first, lists)) return { items: [], photos: [] };

  const missing = new Set([providedBy(first)]);
  const dependents = [];
  for (const item of items) {
    if (item.seq <= first.seq || item.companyId !== first.companyId) continue;
    const provided = providedBy(item);
    if (!missing.has(neededBy(item))) missing.delete(provided);
    else {
      dependents.push(item);
      if (provided) missing.add(provided);
    }
  }
  return { items: dependents, photos: photos.filter((photo) => isParentOf(first, photo)) };
}
