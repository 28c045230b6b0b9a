import { revokeToken } from '../api/auth.js';
import { clearCopies } from '../storage/cacheRecords.js';
import { openFormat } from '../storage/format.js';
import { LAST_SESSION_KEY, parsed } from '../storage/keys.js';
import { outboxRecords } from '../storage/outboxRecords.js';
import { photoRecords } from '../storage/photoRecords.js';
import { createLock } from '../tasks/lock.js';
import { createOutbox } from '../sync/outbox/outbox.js';
import { openSignedIn } from './services.js';

const SESSION = 'session';

/**
 * Who is signed in on this phone. `onChange` gets `{user, token, services}`, or, with nobody signed in,
 * `{ended}`: why the last session ended by itself, and the items that it left behind.
 */
export function createAccount({ keychain, onChange, ...parts }) {
  const { storage, call } = parts;
  const lock = createLock();
  let current;

  async function open(session) {
    // A failure here leaves the session stored, and the next start ends it again.
    const endIf = (reason, applies = () => true) =>
      lock.run(() => current?.session === session && applies() && end(reason)).catch(() => {});
    const hasNoCompany = () => services.engine.snapshot().memberships?.length === 0;
    const onRevoked = () => endIf('membership_revoked', hasNoCompany);
    const onUnauthenticated = () => endIf('unauthenticated');
    const services = await openSignedIn({ ...parts, session, onUnauthenticated, onRevoked });
    current = { session, services };
    onChange({ ...session, services });
    onRevoked();
  }

  async function lastSession() {
    const last = parsed(await storage.getItem(LAST_SESSION_KEY));
    if (!last) return undefined;
    const outbox = createOutbox({ ...parts, records: outboxRecords(storage, last.userId) });
    await outbox.load();
    const photos = await photoRecords(storage, last.userId).load();
    return { reason: last.reason, outbox, photoCount: photos.length };
  }

  const showSignedOut = (last) =>
    onChange({
      ended: last && { reason: last.reason, items: last.outbox.all(), photoCount: last.photoCount },
    });

  /** Her queued items stay on the phone under her id. Everything else of hers goes. */
  async function end(reason) {
    const { session, services } = current;
    await keychain.remove(SESSION);
    current = undefined;
    await services.stop();
    if (reason !== 'unauthenticated') revokeToken(call, session.token);
    try {
      await clearCopies(storage);
      if (reason)
        await storage.setItem(
          LAST_SESSION_KEY,
          JSON.stringify({ userId: session.user.id, reason }),
        );
    } finally {
      showSignedOut(await lastSession().catch(() => undefined));
    }
  }

  return {
    /** Reads the disk only. It rejects if the disk cannot be read, or was written by a newer release. */
    start: () =>
      lock.run(async () => {
        if (current) return;
        await openFormat(storage, keychain.clear);
        const session = parsed(await keychain.get(SESSION));
        if (session) return open(session);
        await clearCopies(storage);
        showSignedOut(await lastSession());
      }),

    signIn: (session) =>
      lock.run(async () => {
        if (current) await end();
        // In case the last sign-out could not: a stale copy would be taken for the server's.
        await clearCopies(storage);
        await storage.removeItem(LAST_SESSION_KEY);
        await keychain.set(SESSION, JSON.stringify(session));
        await open(session);
      }),

    signOut: () => lock.run(() => current && end()),

    /** Dismisses notices of the session that ended. */
    dismiss: (slots) =>
      lock.run(async () => {
        const last = await lastSession();
        if (!last) return;
        await last.outbox.dismiss(slots);
        showSignedOut(last);
      }),
  };
}
