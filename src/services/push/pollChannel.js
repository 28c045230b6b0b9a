import { Fault } from '../api/client.js';
import { fetchChanges } from '../api/reads.js';
import { createPump } from '../tasks/retryingTask.js';
import { createLocalChannel } from './localChannel.js';

/** The PushChannel that long-polls our own server. It needs no permission and no vendor. */
export function createPollChannel({ link, clock, cursorRecord }) {
  const inbox = createLocalChannel();
  inbox.register();
  let cursor;

  async function poll(hold, controller) {
    cursor ??= await cursorRecord.load();
    const after = cursor;
    const { status, body } = await fetchChanges((it) => link.request(it, controller), {
      after,
      hold,
    });
    if (status !== 200) throw new Fault('poll refused');
    // Another poll may have delivered these meanwhile.
    if (body.cursor === cursor || after !== cursor) return;
    cursor = body.cursor;
    (body.messages.length > 0 ? body.messages : [{ kind: 'data_changed' }]).forEach(inbox.emit);
    await cursorRecord.save(cursor);
  }

  return {
    onMessage: inbox.onMessage,
    register() {
      let controller;
      const pump = createPump(clock, async () => {
        controller = new AbortController();
        // With the link in doubt the server is asked not to hold, so the banner clears at once.
        await poll(link.proven, controller);
        pump.nudge();
      });
      pump.hurry();
      return () => {
        pump.stop();
        controller?.abort();
      };
    },
    /** One look without waiting, for the background task. */
    checkOnce: () => poll(false).catch(() => {}),
  };
}
