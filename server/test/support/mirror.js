import assert from 'node:assert/strict';
import { COLLECTIONS, sortKeyOf, unpackPart, windowsAt, writeFill } from '../../../rules/feed.js';
import { byFields } from '../../../rules/order.js';

/** The REST call that each of the feed's lists must equal. */
export function restPaths(now) {
  const { from, yearFrom } = windowsAt(now);
  return {
    jobs: `/jobs?from=${from}`,
    notices: '/notices',
    properties: '/properties',
    blockedDays: `/unavailability?from=${from}`,
    notes: `/notes?from=${from}`,
    catalog: '/catalog-items',
    supplyLines: `/supply-lines?from=${from}`,
    extras: `/extras?from=${yearFrom}`,
    incidents: `/incidents?from=${from}`,
    tickets: `/tickets?from=${yearFrom}`,
    invoices: `/invoices?from=${yearFrom}`,
    photos: `/photos?from=${from}&ticketsFrom=${yearFrom}`,
  };
}

/** Each of her lists as REST gives it, `{companyId, collection, rows}`. */
export async function* restLists(worker, memberships, now) {
  const paths = restPaths(now);
  for (const { companyId, maintenanceEnabled } of memberships) {
    const headers = { 'x-company-id': companyId };
    for (const collection of COLLECTIONS) {
      const isOff = collection === 'tickets' && !maintenanceEnabled;
      const rows = isOff ? [] : await worker.get(paths[collection], undefined, headers);
      yield { companyId, collection, rows };
    }
  }
}

const isOfferList = ({ collection }) => ['jobs', 'notices'].includes(collection);

const asTexts = (records) => [...records].sort(byFields('id')).map((it) => JSON.stringify(it));

/** The least client of the feed: it keeps what the replies say, and nothing else. */
export function mirrorOf(worker, { size } = {}) {
  const lists = new Map();
  const toFill = new Map();
  const state = { memberships: [] };
  const listOf = (companyId, collection) => {
    const key = `${companyId} ${collection}`;
    return lists.get(key) ?? lists.set(key, new Map()).get(key);
  };
  const refill = ({ companyId, collection }, after = '') =>
    toFill.set(`${companyId} ${collection}`, { companyId, collection, after });

  function applyPart({ companyId, collection, after, until, records }) {
    const list = listOf(companyId, collection);
    for (const record of list.values()) {
      const key = sortKeyOf(collection, record);
      if (key > after && (!until || key <= until)) list.delete(record.id);
    }
    for (const record of records) list.set(record.id, record);
    if (until) refill({ companyId, collection }, until);
    else toFill.delete(`${companyId} ${collection}`);
  }

  function apply(reply) {
    for (const { companyId, collection, records = [], gone = [] } of reply.changes ?? []) {
      for (const record of records) listOf(companyId, collection).set(record.id, record);
      for (const id of gone) listOf(companyId, collection).delete(id);
    }
    reply.parts?.map(unpackPart).forEach(applyPart);
    reply.stale?.forEach((list) => refill(list));
    const had = reply.reset || reply.from !== state.from ? [] : state.memberships;
    const { cursor, stamp, from, memberships = state.memberships } = reply;
    Object.assign(state, { cursor, stamp, from, memberships });
    const isAmong = (all, { companyId }) => all.some((it) => it.companyId === companyId);
    for (const { companyId } of memberships.filter((it) => !isAmong(had, it)))
      COLLECTIONS.forEach((collection) => refill({ companyId, collection }));
    for (const [key, list] of toFill) if (!isAmong(memberships, list)) toFill.delete(key);
  }

  const urlOf = (more) =>
    `/me/changes?${new URLSearchParams({
      records: 1,
      wait: 0,
      ...(state.from && { after: state.cursor, stamp: state.stamp }),
      ...(toFill.size > 0 && { fill: writeFill([...toFill.values()]) }),
      ...(size && { size }),
      ...(![...toFill.values()].some(isOfferList) && { stored: 1 }),
      ...more,
    })}`;

  async function poll(more) {
    const reply = await worker.get(urlOf(more));
    apply(reply);
    return reply;
  }

  /** Polls until nothing is left, and gives the replies. */
  async function catchUp() {
    const replies = [];
    do replies.push(await poll());
    while (toFill.size > 0 || replies.at(-1).head !== `${state.cursor}.${state.stamp}`);
    return replies;
  }

  /** Catches up, and compares every list with its REST call, down to the order of the keys. */
  async function assertEqualsRest(now, label = '') {
    await catchUp();
    assert.deepEqual(asTexts(state.memberships), asTexts(await worker.get('/me/memberships')));
    for await (const { companyId, collection, rows } of restLists(worker, state.memberships, now)) {
      const [kept, listed] = [listOf(companyId, collection).values(), rows].map(asTexts);
      assert.deepEqual({ label, [collection]: kept }, { label, [collection]: listed });
    }
  }

  return {
    urlOf,
    poll,
    catchUp,
    assertEqualsRest,
    news: async () => (await catchUp()).flatMap(({ messages }) => messages),
    records: (companyId, collection) => [...listOf(companyId, collection).values()],
  };
}
