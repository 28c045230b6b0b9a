import { openFormat } from '../storage/format.js';
import { LAST_SESSION_KEY, sentStepsKey } from '../storage/keys.js';
import { outboxRecords } from '../storage/outboxRecords.js';
import { photoRecords } from '../storage/photoRecords.js';
import { clearCopies, jsonRecord, parsed } from '../storage/records.js';
import { COMPANY_LOST, isOfLostCompany, isSilent, isWaiting } from '../sync/outbox/items.js';
import { createLock } from '../tasks/lock.js';
import { openServices } from './services.js';
import { createSignOuts } from './signOuts.js';

const SESSION = 'session';

const isLeftUnsent = (item) =>
  item.kind !== COMPANY_LOST && !isSilent(item) && (isWaiting(item) || isOfLostCompany(item));

/**
 * Who is signed in on this phone. `onChange` gets `{user, token, services}`, or, with nobody signed
 * in, `{ended}`: the `reason` why the last session ended by itself, and how many items it left
 * `unsent`. Anyone may be holding the phone by then, so its `email` is only for comparing, never to show.
 */
export function createAccount({ keychain, onChange, ...device }) {
  const { storage, call, clock, onBug } = device;
  const lock = createLock();
  const lastSession = jsonRecord(storage, LAST_SESSION_KEY);
  const signOuts = createSignOuts({ keychain, call, clock, onBug });
  let current;

  async function open(session) {
    // A failure here leaves the session stored, and the next start ends it again.
    const endFor = (reason) =>
      lock.run(() => current?.session === session && end(reason)).catch(() => {});
    const services = await openServices({
      ...device,
      session,
      onUnauthenticated: () => endFor('unauthenticated'),
    });
    const endWithoutCompany = ({ memberships }) =>
      memberships?.length === 0 && endFor('membership_revoked');
    current = { session, services };
    onChange({ ...session, services });
    services.subscribe(endWithoutCompany);
    endWithoutCompany(services.snapshot());
  }

  async function howItEnded() {
    const { userId, reason, email } = (await lastSession.load()) ?? {};
    if (!reason) return undefined;
    const items = await outboxRecords(storage, userId).load();
    const photos = await photoRecords(storage, userId).load();
    return { reason, email, unsent: items.filter(isLeftUnsent).length + photos.length };
  }

  /** Her queued items stay on the phone under her id. The copies of what the server holds go. */
  async function end(reason) {
    const { session, services } = current;
    const userId = session.user.id;
    await keychain.remove(SESSION);
    current = undefined;
    await services.stop();
    try {
      await clearCopies(storage);
      // A restored server may have lost her session along with her last steps, so those outlive a 401.
      if (reason !== 'unauthenticated') {
        await storage.removeItem(sentStepsKey(userId));
        await signOuts.add(session.token).catch(onBug);
      }
      if (reason) await lastSession.save({ userId, reason, email: session.user.email });
    } finally {
      onChange({ ended: await howItEnded().catch(() => undefined) });
    }
  }

  return {
    /** Waits for the disk only. It rejects if the disk cannot be read, or was written by a newer release. */
    start: () =>
      lock.run(async () => {
        if (current) return;
        await openFormat(storage, keychain.clear);
        signOuts.sendNow();
        const session = parsed(await keychain.get(SESSION));
        if (session) return open(session);
        await clearCopies(storage);
        onChange({ ended: await howItEnded() });
      }),

    signIn: (session) =>
      lock.run(async () => {
        if (current) await end();
        // In case the last sign-out could not: a stale copy would be taken for the server's.
        await clearCopies(storage);
        await lastSession.remove();
        await keychain.set(SESSION, JSON.stringify(session));
        await open(session);
      }),

    signOut: () => lock.run(() => current && end()),

    /** Resolves when a sign-in or sign-out that is under way has finished, as after a 401. */
    idle: () => lock.run(() => {}),
  };
}
