// Outbox items as she is told of them.
import {
  canEdit,
  canUndo,
  FAREWELL,
  isStuck,
  isWaiting,
  mayHaveArrived,
} from '../../services/sync/outbox/items.js';
import { KINDS } from '../../services/sync/outbox/kinds/index.js';

function standingOf(item) {
  if (isStuck(item)) return 'stuck';
  if (isWaiting(item)) return item.handedOver ? 'unconfirmed' : 'unsent';
  return mayHaveArrived(item) ? 'unsure' : 'refused';
}

// An item that did not change gives the same entry, so that its card is not drawn again.
const known = new WeakMap();

export function entryOf(item) {
  if (!known.has(item)) {
    const { slot, companyId, payload, refusal, label: [title, when] = [] } = item;
    const kind = KINDS[item.kind];
    const textForm = kind?.textForm?.(payload);
    const [textField] = Object.keys(textForm?.fields ?? {});
    known.set(item, {
      slot,
      companyId,
      title,
      when,
      action: kind?.actionOf?.(payload) ?? item.kind ?? 'unreadable',
      standing: standingOf(item),
      cause: refusal,
      text: payload?.[textField],
      textForm,
      canUndo: canUndo(item),
      canEdit:
        Boolean(textForm) && canEdit(item) && (isWaiting(item) || refusal.field === textField),
    });
  }
  return known.get(item);
}

const companyLost = ({ refusal }) => refusal.code === 'membership_revoked';

/** Parked items, grouped by their job or record, or by the company that she lost. */
export function noticesOf(items) {
  const groups = new Map();
  for (const item of items.filter(({ refusal }) => refusal)) {
    const key = companyLost(item)
      ? item.companyId
      : (item.payload?.jobId ?? item.payload?.ticketId ?? item.slot);
    groups.set(key, [...(groups.get(key) ?? []), item]);
  }
  return [...groups].map(([key, group]) => {
    const lost = companyLost(group[0]);
    const [title, when] =
      (lost ? group.find(({ kind }) => kind === FAREWELL) : group[0])?.label ?? [];
    const entries = group.filter(({ kind }) => kind !== FAREWELL).map(entryOf);
    const slots = group.map(({ slot }) => slot);
    return { key, companyId: group[0].companyId, companyLost: lost, title, when, entries, slots };
  });
}
