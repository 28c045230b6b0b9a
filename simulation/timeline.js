const flush = () => new Promise(setImmediate);

/** Virtual time. Events run one at a time, and whatever each sets off settles before the next. */
export function createTimeline(start) {
  let now = start;
  let events = [];

  async function runNext(notAfter) {
    await flush();
    if (events.length === 0) return false;
    const next = events.reduce((first, event) => (event.at < first.at ? event : first));
    if (next.at > notAfter) return false;
    timeline.cancel(next);
    now = next.at;
    await next.run();
    return true;
  }

  const timeline = {
    now: () => now,
    schedule(ms, run) {
      const event = { at: now + ms, run };
      events.push(event);
      return event;
    },
    cancel: (event) => void (events = events.filter((other) => other !== event)),
    isQuietFor: (ms) => events.every(({ at }) => at > now + ms),
    sleep: (ms) => new Promise((resolve) => timeline.schedule(ms, resolve)),

    /** Time passes with every device asleep, so no timer runs meanwhile. */
    skip(ms) {
      now += ms;
      events.forEach((event) => (event.at += ms));
    },

    async advance(ms) {
      const end = now + ms;
      while (await runNext(end));
      now = end;
    },

    /** Runs time until `promise` settles, and gives `{value}`, `{error}`, or `{}` if it takes over a minute. */
    async until(promise) {
      let result;
      promise.then(
        (value) => (result = { value }),
        (error) => (result = { error }),
      );
      const end = now + 60_000;
      do await flush();
      while (!result && (await runNext(end)));
      return result ?? {};
    },
  };
  return timeline;
}
