import { isOfLostCompany, isSameRecord, isSilent, isWaiting } from './items.js';
import { KINDS } from './kinds/index.js';

const refusalOf = ({ item, status, body }) => ({
  status,
  code: body.code,
  field: body.field,
  params: body.params,
  seen: KINDS[item.kind].versionIn?.({ status, body }),
});

function recordChangeOf(outcome) {
  const { kind, companyId, payload } = outcome.item;
  const { collection, recordId, settle } = KINDS[kind];
  return {
    companyId,
    collection,
    id: recordId(payload),
    position: outcome.position,
    isDelivered: outcome.status < 300,
    settle: (cached, isAhead) => settle(cached, { ...outcome, isAhead }, payload),
  };
}

/** Once the office has her new answer, a refusal of what she said before is old news. */
const supersedes = (sent, item) =>
  KINDS[sent.kind].isAnswer?.(sent.payload) &&
  !isWaiting(item) &&
  item.seq < sent.seq &&
  isSameRecord(sent, item);

/** So is the refusal of a write that a later one repeats, whatever became of that one. */
const repeats = (later, item) =>
  KINDS[later.kind].replaces?.includes(item.kind) &&
  !isWaiting(item) &&
  item.seq < later.seq &&
  isSameRecord(later, item);

/**
 * Stores the server's answers, each `{item, status, body, position}`. The cache is written before an
 * item is parked or removed, so a kill in between only repeats a request whose outcome the server remembers.
 */
export async function storeOutcomes({ outbox, cacheOutcomes, sentSteps }, outcomes, serverTime) {
  await cacheOutcomes(outcomes.filter(({ status }) => status !== 403).map(recordChangeOf));

  const [sent, parked] = [[], []];
  for (const outcome of outcomes) {
    // She may have discarded it meanwhile; its real outcome replaces that. A dismissed one stays gone.
    const item = outbox.find(outcome.item.slot);
    if (item?.id !== outcome.item.id) continue;
    if (outcome.status < 300 || (isSilent(item) && outcome.status !== 403)) sent.push(item);
    else if (outcome.status !== 403) parked.push({ ...item, refusal: refusalOf(outcome) });
    // Only the feed says whether the company is lost. A 403 on a first try shows that it never arrived.
    else if (item.handedOver === 1 && !outcome.body.arrived) {
      if (isWaiting(item)) outbox.note(item.slot, { wasTurnedAway: true });
      else if (isOfLostCompany(item)) parked.push({ ...item, refusal: refusalOf(outcome) });
    }
  }
  await sentSteps.keep(sent, serverTime);
  await outbox.save(parked);
  const isDone = (item) =>
    sent.some((it) => it.id === item.id || supersedes(it, item)) ||
    [...sent, ...parked].some((it) => repeats(it, item));
  await outbox.remove(outbox.all().filter(isDone));
}
