import { isDeepStrictEqual } from 'node:util';
import { workerCaller } from '../../server/client/worker.js';
import { mirrorOf, restLists } from '../../server/test/support/mirror.js';

/** The app starts afresh at each sign-in. This other client of her feed keeps its cursor. */
async function mirrorCopy(worker, caller) {
  worker.caller = caller;
  worker.mirror ??= mirrorOf({ get: (path) => worker.caller.get(path) });
  await worker.mirror.catchUp();
  return { holder: 'another client', records: worker.mirror.records };
}

const phoneCopy = ({ lists }) => ({
  holder: 'a phone',
  records: (companyId, collection) => [...lists[companyId][collection].confirmed.values()],
});

function firstDifference(...lists) {
  const [cached, served] = lists.map((rows) => new Map(rows.map((row) => [row.id, row])));
  return [...cached.keys(), ...served.keys()]
    .map((id) => ({ cached: cached.get(id), served: served.get(id) }))
    .find((both) => !isDeepStrictEqual(both.cached, both.served));
}

/** Wherever she is signed in, the cache must equal what the REST lists give her, record for record. */
export async function checkLists({ transport, timeline, phones, check }, worker) {
  const own = phones.filter((phone) => phone.engine() && phone.state.user.id === worker.id);
  if (own.length === 0) return;
  const caller = workerCaller(transport, own[0].state.token, 'none');
  const screens = own.map((phone) => phone.services().snapshot());
  const memberships = await caller.get('/me/memberships');
  for (const { memberships: cached } of screens) {
    const isEqual = isDeepStrictEqual(cached, memberships);
    if (!check(isEqual, 'a phone has other memberships', [cached, memberships])) return;
  }

  const copies = [...screens.map(phoneCopy), await mirrorCopy(worker, caller)];
  const now = new Date(timeline.now()).toISOString();
  for await (const { companyId, collection, rows } of restLists(caller, memberships, now)) {
    for (const { holder, records } of copies) {
      const difference = firstDifference(records(companyId, collection), rows);
      check(!difference, `${holder}’s ${collection} differ from the server’s`, difference);
    }
  }
}
