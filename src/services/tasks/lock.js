export class Stopped extends Error {}

/**
 * Runs changes one at a time. After `close`, none starts, which is how a reply to an earlier
 * sign-in comes to be ignored.
 */
export function createLock() {
  let last = Promise.resolve();
  let closed = false;
  return {
    run(change) {
      const result = last.then(() => {
        if (closed) throw new Stopped();
        return change();
      });
      last = result.catch(() => {});
      return result;
    },
    close() {
      closed = true;
      return last;
    },
  };
}
