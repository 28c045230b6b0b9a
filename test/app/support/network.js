import { once } from 'node:events';
import http from 'node:http';
import { openRelay } from '../../../server/test/support/relay';
import { device } from '../fakes/device';

let serverUrl;

/** Straight to the real server, as the office and the system's browser go. Jest's `fetch` is a stub. */
export async function transport({ url, body, ...options }) {
  const request = http.request(new URL(url, serverUrl), { ...options, agent: false }).end(body);
  const [reply] = await once(request, 'response');
  return {
    status: reply.statusCode,
    headers: reply.headers,
    bytes: Buffer.concat(await reply.toArray()),
  };
}

let radio;

/** The phone's radio: a relay to the server that carries nothing while there is no signal. */
export async function openRadio(url) {
  serverUrl = url;
  const carry = (from, to) => from.on('close', () => to.destroy()).pipe(to);
  radio = await openRelay(url, carry, () => device.connection.isConnected);
  return radio;
}

/** `type` is NetInfo's: `wifi`, `cellular` or `none`. */
export function connectBy(type) {
  device.connection = { type, isConnected: type !== 'none' };
  if (type === 'none') radio.cut();
  device.connectionListeners.forEach((listener) => listener(device.connection));
}

/** What the native uploader does: a multipart request over the radio, resolved with any status. */
export async function radioUpload(url, headers, fields) {
  const parts = Object.entries(fields).flatMap(([name, value]) => [
    `--x\r\nContent-Disposition: form-data; name="${name}"${Buffer.isBuffer(value) ? '; filename="a.jpg"' : ''}\r\n\r\n`,
    value,
    '\r\n',
  ]);
  const body = Buffer.concat([...parts, '--x--\r\n'].map((part) => Buffer.from(part)));
  const reply = await transport({
    url,
    method: 'POST',
    body,
    headers: { ...headers, 'content-type': 'multipart/form-data; boundary=x' },
  });
  // iOS hands header names back capitalised.
  const capitalised = Object.entries(reply.headers).map(([name, value]) => [
    name.toUpperCase(),
    value,
  ]);
  return {
    status: reply.status,
    headers: Object.fromEntries(capitalised),
    body: String(reply.bytes),
  };
}
