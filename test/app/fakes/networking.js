// The native side of React Native's XMLHttpRequest (RCTNetworking.mm and NetworkingModule.kt),
// and of expo-file-system's upload. Both go over the phone's radio to the real server.
import { once } from 'node:events';
import http from 'node:http';
import { gunzipSync, gzipSync } from 'node:zlib';
import { JPEG } from '../../../server/test/support/company';
import { transport } from '../support/network';
import { device, isIos, listen, whenAwake } from './device';

const CONNECTIONS_A_HOST = 5;

const connectionPool = () => new http.Agent({ maxSockets: CONNECTIONS_A_HOST });

/** iOS hands header names back capitalised. */
const nativeHeaders = (headers) =>
  Object.fromEntries(
    Object.entries(headers).map(([name, value]) => [
      isIos() ? name.replace(/\b\w/g, (letter) => letter.toUpperCase()) : name,
      value,
    ]),
  );

function nativeBody({ string, base64 }, headers) {
  if (string === undefined && base64 === undefined) return undefined;
  if (!isIos() && !headers['content-type']) throw new Error('No content-type header specified');
  const bytes = string === undefined ? Buffer.from(base64, 'base64') : Buffer.from(string);
  // Both compress by themselves when the header asks for it. iOS leaves alone what is gzip already.
  const isPlain = !isIos() || bytes.readUInt16BE(0) !== 0x1f8b;
  return headers['content-encoding'] === 'gzip' && isPlain ? gzipSync(bytes) : bytes;
}

/** Android's `extractHeaders` drops `Content-Encoding` unless the body is a string. */
function androidHeaders(pairs, { string }) {
  const headers = Object.fromEntries(pairs);
  if (string === undefined) delete headers['content-encoding'];
  return headers;
}

/** Ends `controller` when one of the system's `events` comes, for as long as `work` takes. */
function endedBy(events, controller, work) {
  const subscriptions = events.map((event) => listen(event, () => controller.abort()));
  return work.finally(() => subscriptions.forEach(({ remove }) => remove()));
}

export function networking() {
  const agent = connectionPool();
  const running = new Map();
  let lastId = 0;

  async function exchange({ method, url, headers, data, responseType }, signal) {
    // Android sends no body with a GET.
    const body = !isIos() && method === 'GET' ? undefined : nativeBody(data, headers);
    device.requests.push({ method, url, headers, body });
    // A request that is never sent keeps its connection until it is aborted.
    if (device.stalledUrls?.test(url)) await once(http.request(url, { agent, signal }), 'response');
    const reply = await transport({
      method,
      url,
      agent,
      signal,
      body,
      headers: { 'accept-encoding': 'gzip', 'content-length': body?.length ?? 0, ...headers },
    });
    const bytes = reply.headers['content-encoding'] ? gunzipSync(reply.bytes) : reply.bytes;
    return { ...reply, text: bytes.toString(responseType === 'base64' ? 'base64' : 'utf8') };
  }

  async function send(id, request) {
    const events = require('react-native').DeviceEventEmitter;
    const controller = new AbortController();
    running.set(id, controller);
    let isDead = false;
    const death = listen('killed', () => (isDead = true));
    const reply = await endedBy(
      ['killed', 'suspended'],
      controller,
      exchange(request, controller.signal),
    ).catch((error) => ({ error }));
    await whenAwake();
    death.remove();
    if (!running.delete(id) || isDead) return;
    if (reply.error)
      return events.emit('didCompleteNetworkResponse', [id, String(reply.error), false]);
    events.emit('didReceiveNetworkResponse', [
      id,
      reply.status,
      nativeHeaders(reply.headers),
      request.url,
    ]);
    const inPieces = request.incrementalUpdates && request.responseType === 'text';
    const event = inPieces ? 'didReceiveNetworkIncrementalData' : 'didReceiveNetworkData';
    events.emit(event, [id, reply.text, reply.text.length, -1]);
    events.emit('didCompleteNetworkResponse', [id, null, false]);
  }

  function sendOnIos(request, onCreated) {
    lastId += 1;
    onCreated(lastId);
    send(lastId, request);
  }

  function sendOnAndroid(method, url, id, pairs, data, responseType, incrementalUpdates) {
    const headers = androidHeaders(pairs, data);
    send(id, { method, url, headers, data, responseType, incrementalUpdates });
  }

  return {
    sendRequest: isIos() ? sendOnIos : sendOnAndroid,
    abortRequest(id) {
      running.get(id)?.abort();
      running.delete(id);
    },
  };
}

function multipart(fields) {
  const parts = Object.entries(fields).flatMap(([name, value]) => [
    `--x\r\nContent-Disposition: form-data; name="${name}"${Buffer.isBuffer(value) ? '; filename="a.jpg"' : ''}\r\n\r\n`,
    value,
    '\r\n',
  ]);
  return Buffer.concat([...parts, '--x--\r\n'].map((part) => Buffer.from(part)));
}

/**
 * Any status resolves. Only iOS's background session, which is the default, outlives a suspension
 * or the app, and it takes whatever link there is. While `device.slowUploads` is pending, none ends.
 */
export function uploader() {
  const agent = connectionPool();

  async function carry(file, url, { fieldName, parameters, headers }, signal) {
    await Promise.race([
      device.slowUploads,
      new Promise((resolve) => signal.addEventListener('abort', resolve)),
    ]);
    const reply = await transport({
      url,
      agent,
      signal,
      method: 'POST',
      body: multipart({ ...parameters, [fieldName]: JPEG }),
      headers: { ...headers, 'content-type': 'multipart/form-data; boundary=x' },
    });
    device.uploaded.push({ ...file, over: device.connection.type });
    return {
      status: reply.status,
      headers: nativeHeaders(reply.headers),
      body: String(reply.bytes),
    };
  }

  return async function upload(file, url, options) {
    const { uploadType, parameters, signal, sessionType = 'background' } = options;
    if (uploadType !== 1 || Object.values(parameters).some((it) => typeof it !== 'string'))
      throw new Error('Bad options');
    device.uploads.push(parameters.id);
    const controller = new AbortController();
    signal?.addEventListener('abort', () => controller.abort());
    const enders = isIos() && sessionType === 'background' ? [] : ['killed', 'suspended'];
    return endedBy(enders, controller, carry(file, url, options, controller.signal)).finally(
      whenAwake,
    );
  };
}
