import axios from 'axios';
import { gzipSync, strToU8 } from 'fflate';
import { OWN_REPLY_HEADER, PROTOCOL, PROTOCOL_HEADER } from '../../../rules/protocol.js';

const TIMEOUT_MS = 20_000;
const LONGEST_RETRY_AFTER_MS = 3_600_000;

/**
 * The request may or may not have arrived, and is worth repeating. `replyStatus` is the HTTP status
 * of the reply, if one came, whoever sent it. `status` is set only if our own server did.
 */
export class Fault extends Error {
  constructor(reason, { status, replyStatus = status, retryAfterMs } = {}) {
    super(reason);
    this.status = status;
    this.replyStatus = replyStatus;
    this.retryAfterMs = retryAfterMs;
  }
}

/** `Retry-After` is seconds, or a date to be measured against the sender's clock and not ours. */
export function retryAfterOf(headers) {
  const value = headers['retry-after'];
  const ms = /^\d+$/.test(value) ? value * 1000 : Date.parse(value) - Date.parse(headers.date);
  return ms > 0 ? Math.min(ms, LONGEST_RETRY_AFTER_MS) : undefined;
}

/** Only our own server's whole reply counts: a captive portal's 200, 401 or 403 is a fault. */
export function ownReply({ status, headers, body }) {
  const serverTime = headers[OWN_REPLY_HEADER];
  const whole = body !== null && typeof body === 'object';
  if (!serverTime || !whole)
    throw new Fault('foreign reply', { replyStatus: status, retryAfterMs: retryAfterOf(headers) });
  return { status, headers, body, serverTime };
}

export const authHeaders = ({ token, companyId }) => ({
  [PROTOCOL_HEADER]: String(PROTOCOL),
  ...(token && { Authorization: `Bearer ${token}` }),
  ...(companyId && { 'X-Company-Id': companyId }),
});

/** It holds no timestamp, so that the same text gives the same bytes. */
export const gzip = (text) => gzipSync(strToU8(text), { mtime: 0 });

const GZIPPED_JSON = { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' };

/** Aborts a request after `ms`, on the given clock, or as soon as `signal` does. */
function deadline(clock, ms, signal) {
  const request = new AbortController();
  const abort = () => request.abort();
  let timer = clock.setTimeout(abort, ms);
  signal?.addEventListener('abort', abort);
  return {
    signal: request.signal,
    restart() {
      clock.clearTimeout(timer);
      timer = clock.setTimeout(abort, ms);
    },
    clear() {
      clock.clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    },
  };
}

/**
 * The one way to the server. A call gives our server's reply, whatever its status, or throws a
 * `Fault`. `holdMs` is how long the server may wait before answering. With `whileMoving`, the
 * timeout counts from the last byte that arrived. With `isCompressed`, the body goes gzipped.
 *
 * `systemGzips` is for React Native, which gzips a text body itself when it sees the header. On
 * Android it drops that header from a body of bytes, so the app must not compress it first.
 */
export function createClient({ baseUrl, clock, adapter, systemGzips }) {
  const http = axios.create({
    baseURL: baseUrl,
    validateStatus: null,
    // Shorter than axios's own, on every request of a slow link.
    headers: { Accept: '*/*' },
    ...(adapter && { adapter }),
  });

  return async function call(request) {
    const { method = 'GET', path, query, body, headers, token, companyId } = request;
    const { signal, holdMs = 0, whileMoving, responseType, isCompressed } = request;
    const timeout = deadline(clock, TIMEOUT_MS + holdMs, signal);
    const reply = await http
      .request({
        method,
        url: path,
        params: query,
        data: isCompressed && !systemGzips ? gzip(JSON.stringify(body)) : body,
        responseType,
        headers: {
          ...authHeaders({ token, companyId }),
          ...(isCompressed && GZIPPED_JSON),
          ...headers,
        },
        signal: timeout.signal,
        onDownloadProgress: whileMoving ? timeout.restart : undefined,
      })
      // Axios errors carry the request's headers, so they must not travel on into a crash report.
      .catch(() => null);
    timeout.clear();
    if (!reply) throw new Fault('no reply');
    return ownReply({ status: reply.status, headers: reply.headers, body: reply.data });
  };
}
