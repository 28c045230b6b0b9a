import { addCompany } from '../server/resources/companies/queries.js';
import { staffOffice, TEST_COMPANY } from '../server/test/support/company.js';
import { signIn } from '../server/client/worker.js';
import { createPhone } from './phone.js';
import { createTimeline } from './timeline.js';

/** Two days before a month ends, so that moved jobs cross from one cached window to the next. */
const START = Date.parse('2030-01-29T11:00:00Z');

/** One run's clock, and its way to the server. `onWrite` sees each write that arrives, with its reply. */
export function createStage(realServer, onWrite = () => {}) {
  const timeline = createTimeline(START);
  const transport = realServer.beginRun(timeline.now);
  const server = {
    heldPolls: new Set(),
    connections: new Set(),
    async receive(request) {
      const { status, headers, bytes } = await transport(request);
      const reply = { status, headers, data: String(bytes) };
      if (request.method !== 'GET' && !request.url.startsWith('/auth/')) onWrite(request, reply);
      return reply;
    },
  };

  async function officeTransport(request) {
    const reply = await transport(request);
    if (request.method !== 'GET') for (const end of [...server.heldPolls]) await end();
    return reply;
  }

  return {
    timeline,
    transport,
    async addCompany(name) {
      const keys = await realServer.database.write((db) =>
        addCompany(db, { ...TEST_COMPANY, name }),
      );
      return staffOffice(officeTransport, keys, timeline.now);
    },
    async addPhone(options) {
      const phone = createPhone({ timeline, server, ...options });
      await timeline.until(phone.boot());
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
    async restartServer() {
      [...server.connections].forEach((drop) => drop());
      await realServer.restart();
    },
  };
}
