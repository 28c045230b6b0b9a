import { isDeepStrictEqual } from 'node:util';
import { workerCaller } from '../../server/client/worker.js';
import { restPaths } from '../../server/test/support/mirror.js';

/** A phone's cache must equal what the REST lists give her, record for record. */
export async function checkLists({ transport, timeline, check }, phone) {
  const { memberships, lists } = phone.services().snapshot();
  const ask = (path, companyId = 'none') =>
    workerCaller(transport, phone.state.token, companyId).get(path);
  const hers = await ask('/me/memberships');
  if (
    !check(isDeepStrictEqual(memberships, hers), 'a phone has other memberships', [
      memberships,
      hers,
    ])
  )
    return;

  const paths = restPaths(new Date(timeline.now()).toISOString());
  for (const membership of hers) {
    for (const [collection, { confirmed }] of Object.entries(lists[membership.companyId])) {
      const isOff = collection === 'tickets' && !membership.maintenanceEnabled;
      const rows = isOff ? [] : await ask(paths[collection], membership.companyId);
      const served = new Map(rows.map((row) => [row.id, row]));
      for (const id of new Set([...served.keys(), ...confirmed.keys()])) {
        const both = { cached: confirmed.get(id), served: served.get(id) };
        check(
          isDeepStrictEqual(both.cached, both.served),
          `a phone’s ${collection} differ from the server’s`,
          both,
        );
      }
    }
  }
}

/** Every change to a job that she had accepted is a notice on her phone, unless she has dealt with it. */
export function checkNotices({ model, check }, phone) {
  const userId = phone.state.user.id;
  for (const job of model.jobs().filter(({ news }) => news.has(userId))) {
    const notices = phone.services().snapshot().lists[job.companyId]?.notices.rows;
    if (notices)
      check(
        notices.some(({ jobId }) => jobId === job.id),
        'she missed an office change',
        job,
      );
  }
}
