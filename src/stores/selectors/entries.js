// An entry is an outbox item as the screens show it.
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

/** What the phone knows of whether the office has the item. Each state has its words under `delivery`. */
function stateOf(item, lists) {
  if (!isWaiting(item) && !mayHaveArrived(item)) return 'refused';
  if (hasTakenEffect(item, lists)) return 'sent';
  if (!isWaiting(item)) return 'unsure';
  if (isStuck(item)) return 'stuck';
  if (item.handedOver) return 'unconfirmed';
  return item.isBlocked ? 'blocked' : 'unsent';
}

function describe(item, state, lists) {
  const { slot, seq, companyId, payload = {}, refusal, label: [title, when] = [] } = item;
  const kind = KINDS[item.kind];
  const textForm = kind?.textForm?.(payload);
  const [textField] = Object.keys(textForm?.fields ?? {});
  const isOpen = state !== 'sent';
  const isTextAtFault = refusal?.field === textField || canSendAgain(item);
  return {
    slot,
    seq,
    companyId,
    title,
    when,
    date: payload.date,
    payload,
    action: kind?.actionOf?.(payload) ?? item.kind ?? 'unreadable',
    itemName: lists[companyId]?.catalog.byId.get(payload.itemId)?.name,
    state,
    cause: isOpen ? refusal : undefined,
    text: payload[textField],
    textForm,
    canUndo: isOpen && canUndo(item),
    canEdit: isOpen && Boolean(textForm) && canEdit(item) && (!refusal || isTextAtFault),
    canSendAgain: canSendAgain(item),
    canRetry: isOpen && isStuck(item),
    canDiscard: isStuck(item),
  };
}

const entries = new WeakMap();

/** An unchanged item gives the same entry, so that its card is not drawn again. */
export function entryOf(item, lists = {}) {
  const state = stateOf(item, lists);
  const last = entries.get(item);
  if (last?.state !== state || (item.payload?.itemId && !last.itemName))
    entries.set(item, describe(item, state, lists));
  return entries.get(item);
}

const ANSWER_KINDS = ['step', 'release', 'releaseWithdrawn'];

/** One of her steps on this job, her request to be released from it, or taking that back. */
export const isAnswerTo = (jobId, { kind, payload }) =>
  ANSWER_KINDS.includes(kind) && payload.jobId === jobId;
