import { isDeepStrictEqual } from 'node:util';
import { shiftDay } from '../../rules/days.js';
import { windowsAt } from '../../rules/feed.js';
import { workerCaller } from '../../server/client/worker.js';

const restCalls = ({ from, yearFrom }, { maintenanceEnabled }) => ({
  jobs: `/jobs?from=${from}&to=${shiftDay(from, 700)}`,
  notices: '/notices',
  properties: '/properties',
  blockedDays: `/unavailability?from=${from}`,
  notes: `/notes?from=${from}`,
  catalog: '/catalog-items',
  supplyLines: `/supply-lines?from=${from}`,
  extras: `/extras?from=${yearFrom}`,
  incidents: `/incidents?from=${from}`,
  tickets: maintenanceEnabled && `/tickets?from=${yearFrom}`,
  invoices: `/invoices?from=${yearFrom}`,
  photos: `/photos?from=${from}&ticketsFrom=${yearFrom}`,
});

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

  const windows = windowsAt(new Date(timeline.now()).toISOString());
  for (const membership of hers) {
    const calls = restCalls(windows, membership);
    for (const [collection, { confirmed }] of Object.entries(lists[membership.companyId])) {
      const rows =
        calls[collection] === false ? [] : await ask(calls[collection], membership.companyId);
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
