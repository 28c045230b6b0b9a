import { once } from 'node:events';
import http from 'node:http';
import { openRelay } from '../../../server/test/support/relay';
import { device, emit } from '../fakes/device';

let serverUrl;

/** A request from outside the app's JavaScript. A path goes straight to the server, as the office's do. */
export async function transport({ url, body, ...options }) {
  const request = http.request(new URL(url, serverUrl), { agent: false, ...options }).end(body);
  const [reply] = await once(
    request.on('error', () => {}),
    'response',
  );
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

/** `type` is NetInfo's: `wifi`, `cellular` or `none`. A suspended app misses the change. */
export function connectBy(type) {
  device.connection = { type, isConnected: type !== 'none' };
  if (type === 'none') radio.cut();
  if (!device.suspension) emit('connection');
}
