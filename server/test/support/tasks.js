// Tasks for a reader's thread.
export const task = (name) => ({ module: import.meta.url, name });

/** Holds its thread until the gate's first number is set. The second counts those that came. */
export function block({ gate }) {
  Atomics.add(gate, 1, 1);
  Atomics.wait(gate, 0, 0, 60_000);
}

export const fail = () => Promise.reject(Object.assign(new Error('No room'), { code: 'ENOSPC' }));

export const die = () => process.exit();

/** `hold(caller)` starts a read that lasts until `release`. */
export function heldReads({ readers }) {
  const gate = new Int32Array(new SharedArrayBuffer(8));
  const held = [];
  return {
    hold: (caller) => held[held.push(readers.run(task('block'), { ...caller, gate })) - 1],
    started: () => Atomics.load(gate, 1),
    release() {
      Atomics.store(gate, 0, 1);
      Atomics.notify(gate, 0);
      return Promise.allSettled(held);
    },
  };
}
