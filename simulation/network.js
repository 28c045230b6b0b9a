import { gunzipSync } from 'node:zlib';
import axios from 'axios';
import { OWN_REPLY_HEADER, POLL_HOLD_MS } from '../rules/protocol.js';

const ONE_WAY_MS = 40;
const LATE_MS = 45_000;
const SLOW_MS = 3000;

const portal = (status) => ({
  status,
  headers: { 'content-type': 'application/json' },
  data: '{"code":"log_in"}',
});
const trouble = (status, headers) => ({
  status,
  headers: { [OWN_REPLY_HEADER]: '2030-01-01T00:00:00.000Z', ...headers },
  data: '{"code":"server_error"}',
});

/** Each fault is what happens to one request: `deliver(after)` gives the server's reply. */
export const FAULTS = {
  none: ({ deliver, answer }) => deliver().then(answer),
  lostRequest: ({ drop }) => drop(),
  lostReply: ({ deliver, drop }) => deliver().then(drop),
  cutReply: ({ deliver, answer }) =>
    deliver().then((reply) => answer({ ...reply, data: reply.data.slice(0, -1) })),
  slowReply: ({ deliver, answer }) => deliver().then((reply) => answer(reply, SLOW_MS)),
  slowRequest: ({ deliver, answer }) => deliver(SLOW_MS).then(answer),
  duplicate: ({ deliver, answer }) => deliver().then(() => deliver().then(answer)),
  lateDuplicate: ({ deliver, answer }) => [deliver().then(answer), deliver(LATE_MS)],
  late: ({ deliver }) => deliver(LATE_MS),
  hang: () => {},
  serverError: ({ answer }) => answer(trouble(500)),
  errorAfterCommit: ({ deliver, answer }) => deliver().then(() => answer(trouble(503))),
  tooManyRequests: ({ answer }) => answer(trouble(429, { 'retry-after': '30' })),
  tooLarge: ({ answer }) => answer(portal(413)),
  portal200: ({ answer }) => answer(portal(200)),
  portal401: ({ answer }) => answer(portal(401)),
  portal403: ({ answer }) => answer(portal(403)),
};

/** What a proxy in front of the server refuses, every time, with a page of its own. Each gives that page's status. */
export const PROXIES = {
  none: () => undefined,
  firewall: ({ text }) => text?.includes('../') && 403,
  noPatch: ({ method }) => method === 'PATCH' && 405,
  noBatch: ({ url }) => url === '/batch' && 404,
  noUploads: ({ url }) => url === '/photos' && 413,
  noWrites: ({ method, url }) => method !== 'GET' && !url.startsWith('/auth/') && 403,
  serverDown: () => 502,
};

export function proxyPage(network, request) {
  const status = PROXIES[network.proxy](request);
  return status && { status, headers: { 'content-type': 'text/html' }, data: '<h1>Refused</h1>' };
}

function trafficOf({ method, url }) {
  if (url.startsWith('/me/changes')) return 'feed';
  return method === 'GET' || url.startsWith('/auth/') ? 'read' : 'write';
}

/** One phone's connection, as an axios adapter. `faults` lists what befalls its next requests of each sort. */
export function createNetwork(timeline, server, userId) {
  const network = {
    online: true,
    proxy: 'none',
    faults: { read: [], write: [], feed: [] },
    hasSafetyNet: true,
    log: [],
    // Requests that have yet to reach the server, and when the poll that it now holds was asked.
    inTransit: 0,
    pollAskedAt: undefined,
    mostWritesOut: 0,
  };

  /** The server's hold happens in virtual time: the poll is asked again when the server wakes her. */
  async function hold(request, respond, connection) {
    const ask = () => server.receive({ ...request, url: `${request.url}&wait=0` });
    const first = await ask();
    const { cursor, reset } = JSON.parse(first.data);
    if (reset || cursor !== Number(/after=(\d+)/.exec(request.url)?.[1])) return respond(first);
    if (connection.hasEnded) return;
    network.pollAskedAt = timeline.now();
    const timer = timeline.schedule(POLL_HOLD_MS, () => {
      connection.endHold();
      respond(first);
    });
    const stopListening = server.onWake(userId(), () => {
      connection.endHold();
      timeline.schedule(0, async () => respond(await ask()));
    });
    connection.endHold = () => {
      connection.endHold = network.pollAskedAt = undefined;
      timeline.cancel(timer);
      stopListening();
    };
  }

  network.adapterFor = (run) => (config) =>
    new Promise((resolve, reject) => {
      const { digests, ...params } = config.params ?? {};
      const isPacked = config.headers['Content-Encoding'] === 'gzip';
      const request = {
        method: config.method.toUpperCase(),
        url: axios.getUri({
          url: config.url,
          params: network.hasSafetyNet ? config.params : params,
        }),
        headers: { ...config.headers, ...network.headers },
        body: isPacked ? Buffer.from(config.data) : config.data,
        text: isPacked ? String(gunzipSync(config.data)) : config.data,
      };
      const traffic = trafficOf(request);
      const isHeld = traffic === 'feed' && params.wait === undefined;
      if (!run.alive) return;
      network.log.push({ ...request, traffic, isHeld, at: timeline.now() });
      let out = traffic === 'write';
      if (out) network.mostWritesOut = Math.max(network.mostWritesOut, (run.writesOut += 1));
      const connection = {};
      const finish = (settle, value) => {
        connection.hasEnded = true;
        connection.endHold?.();
        run.connections.delete(drop);
        if (out) run.writesOut -= 1;
        out = false;
        server.connections.delete(drop);
        if (run.alive) settle(value);
      };
      const drop = () =>
        timeline.schedule(ONE_WAY_MS, () => finish(reject, new Error('Network Error')));
      const answer = (reply, ms = ONE_WAY_MS) =>
        timeline.schedule(ms, () =>
          network.online ? finish(resolve, { ...reply, config }) : drop(),
        );
      const deliver = (ms = ONE_WAY_MS) =>
        new Promise((respond) => {
          network.inTransit += 1;
          timeline.schedule(ms, async () => {
            network.inTransit -= 1;
            if (isHeld) await hold(request, respond, connection);
            else respond(await server.receive(request));
          });
        });
      config.signal.addEventListener('abort', () => finish(reject, new Error('aborted')));
      server.connections.add(drop);
      run.connections.add(drop);
      const fault = network.online ? (network.faults[traffic].shift() ?? 'none') : 'lostRequest';
      const page = proxyPage(network, request);
      if (page) answer(page);
      else FAULTS[fault]({ deliver, answer, drop });
    });

  return network;
}
