import { digest } from '../server/resources/accounts/secrets.js';
import { addCompany } from '../server/resources/companies/queries.js';
import { staffOffice, TEST_COMPANY } from '../server/test/support/company.js';
import { createCaller } from '../server/client/caller.js';
import { prepared } from '../server/db/queries.js';
import { deleteExpired } from '../server/db/expiry.js';
import { signIn } from '../server/client/worker.js';
import { onPostgres } from '../server/test/support/database.js';
import { createPhone } from './phone.js';
import { createTimeline } from './timeline.js';

/** Two days before a month ends, so that a story soon crosses from one window to the next. */
const START = Date.parse('2030-01-29T11:00:00Z');

const asReply = ({ status, headers, bytes }) => ({ status, headers, data: String(bytes) });

const feedOfSession = prepared((db, { hash }) =>
  db
    .selectFrom('changes')
    .innerJoin('sessions', 'sessions.userId', 'changes.userId')
    .select(['recordId', 'position'])
    .where('hash', '=', hash)
    .orderBy('position'),
);

/** The server pauses in real time after each slice. An aborted signal ends that pause, and it starts again. */
const deleteAllExpired = (database, now) =>
  deleteExpired(database, now, AbortSignal.abort()).catch((error) => {
    if (error.name !== 'AbortError') throw error;
    return deleteAllExpired(database, now);
  });

/**
 * One run's clock, and its way to the server. `onWrite` sees each write that arrives, with its reply
 * and the rows that its sender's feed gained.
 */
export function createStage(realServer, onWrite) {
  const timeline = createTimeline(START);
  const transport = realServer.beginRun(timeline.now);

  async function watched(request, send) {
    if (!onWrite) return asReply(await send());
    const hash = digest(request.headers.Authorization.split(' ')[1]);
    const sendersFeed = () => feedOfSession(realServer.database.read, { hash });
    const { length } = await sendersFeed();
    const reply = asReply(await send());
    onWrite(request, reply, (await sendersFeed()).slice(length));
    return reply;
  }

  const server = {
    connections: new Set(),
    receiveUpload: ({ url, headers, bytes, fields }) =>
      watched({ url, headers, text: JSON.stringify(fields) }, () =>
        createCaller(transport, () => headers).upload('POST', url, bytes, fields),
      ),
    onWake(userId, listener) {
      const { wakeUps } = realServer.database;
      wakeUps.on(userId, listener);
      return () => wakeUps.off(userId, listener);
    },
    async receive(request) {
      const { text, ...sent } = request;
      const isWrite = request.method !== 'GET' && !request.url.startsWith('/auth/');
      return isWrite ? watched(request, () => transport(sent)) : asReply(await transport(sent));
    },
  };

  const cutConnections = () => [...server.connections].forEach((drop) => drop());

  return {
    timeline,
    transport,
    async addCompany(name, timeZone = TEST_COMPANY.timeZone) {
      const keys = await realServer.database.write((db) =>
        addCompany(db, { ...TEST_COMPANY, name, timeZone }),
      );
      return staffOffice(transport, keys, timeline.now);
    },
    async addPhone(options) {
      const phone = createPhone({ timeline, server, ...options });
      await timeline.until(Promise.race([phone.boot(), phone.run.died]));
      return phone;
    },
    async signIn(phone, { email, password }) {
      const session = await signIn(transport, email, password);
      return phone.do(() => phone.account.signIn(session));
    },
    expireSessions: ({ id }) =>
      realServer.database.write((db) =>
        db.deleteFrom('sessions').where('userId', '=', id).execute(),
      ),
    tidyServer: () => deleteAllExpired(realServer.database, new Date(timeline.now()).toISOString()),
    async restartServer() {
      cutConnections();
      await realServer.restart();
    },
    /** Gives the function that puts the server back to how it is now. */
    async backUp() {
      if (onPostgres) cutConnections();
      const restore = await realServer.backUp();
      return () => {
        cutConnections();
        return restore();
      };
    },
  };
}
