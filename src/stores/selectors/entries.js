// Outbox items as she is told of them.
import {
  canEdit,
  canSendAgain,
  canUndo,
  hasTakenEffect,
  isStuck,
  isWaiting,
  mayHaveArrived,
} from '../../services/sync/outbox/items.js';
import { KINDS } from '../../services/sync/outbox/kinds/index.js';

/** What the phone can truthfully say of the office's copy. Each has its words under `delivery`. */
function standingOf(item, lists) {
  if (!isWaiting(item) && !mayHaveArrived(item)) return 'refused';
  if (hasTakenEffect(item, lists)) return 'sent';
  if (!isWaiting(item)) return 'unsure';
  if (isStuck(item)) return 'stuck';
  return item.handedOver ? 'unconfirmed' : 'unsent';
}

function describe(item, standing, lists) {
  const { slot, companyId, payload = {}, refusal, label: [title, when] = [] } = item;
  const kind = KINDS[item.kind];
  const textForm = kind?.textForm?.(payload);
  const [textField] = Object.keys(textForm?.fields ?? {});
  const isOpen = standing !== 'sent';
  const isTextAtFault = refusal?.field === textField || canSendAgain(item);
  return {
    slot,
    companyId,
    title,
    when,
    payload,
    action: kind?.actionOf?.(payload) ?? item.kind ?? 'unreadable',
    itemName: lists[companyId]?.catalog.byId.get(payload.itemId)?.name,
    standing,
    cause: isOpen ? refusal : undefined,
    text: payload[textField],
    textForm,
    canUndo: isOpen && canUndo(item),
    canEdit: isOpen && Boolean(textForm) && canEdit(item) && (!refusal || isTextAtFault),
    canSendAgain: canSendAgain(item),
    canDiscard: isStuck(item),
  };
}

const known = new WeakMap();

/** An item that stands as it did gives the same entry, so that its card is not drawn again. */
export function entryOf(item, lists = {}) {
  const standing = standingOf(item, lists);
  const last = known.get(item);
  if (last?.standing !== standing || (item.payload?.itemId && !last.itemName))
    known.set(item, describe(item, standing, lists));
  return known.get(item);
}

/** One of her steps on this job, or her request to be released from it. */
export const isAnswerTo = (jobId, { kind, payload }) =>
  (kind === 'step' || kind === 'release') && payload.jobId === jobId;
