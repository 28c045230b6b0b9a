// A move is `[weight, its random arguments, what it does]`, and gets the world, its phone and those arguments.
import fc from 'fast-check';

export const phone = fc.constantFrom(0, 0, 0, 1, 1, 2);
export const pick = fc.nat(5);
export const seat = { office: fc.constantFrom(0, 0, 1), worker: fc.nat(1) };

export const nth = (list, at) => list[at % list.length];
export const seatOf = (world, { office, worker }) => [world.offices[office], world.workers[worker]];

/** Ids differ from one replay of a story to the next, so records are chosen by their place in time. */
export const inOrder = (rows) =>
  rows.toSorted((a, b) =>
    (a.createdAt ?? a.start ?? a.date ?? a.name).localeCompare(
      b.createdAt ?? b.start ?? b.date ?? b.name,
    ),
  );

/** What her screen shows of a list, across her companies. */
export const rowsOn = (device, collection) =>
  inOrder(
    Object.entries(device.engine().snapshot().lists).flatMap(([companyId, lists]) =>
      lists[collection].rows.map((row) => ({ ...row, companyId })),
    ),
  );

/** A move that she makes on a phone, signing in first if she must. */
export const signedIn = (move) => async (world, device, details) => {
  if (!device.engine()) await world.signInOn(device, device.worker);
  if (device.engine()) await move(world, device, details);
};

export const queue = (device, { companyId }, kind, payload, label) =>
  device.do(() => device.engine().enqueue({ kind, companyId, payload, label }));
