import { once } from 'node:events';
import net from 'node:net';

/**
 * A relay on loopback to the server at `url`. `carry(from, to, direction)` passes on the bytes and
 * the end of a connection, `up` to the server and `down` from it. While `isUp` says no, a new
 * connection is refused.
 */
export async function openRelay(url, carry, isUp = () => true) {
  const sockets = new Set();
  const relay = net.createServer({ noDelay: true }, (near) => {
    if (!isUp()) return near.destroy();
    const far = net.connect({ port: new URL(url).port, host: '127.0.0.1', noDelay: true });
    for (const socket of [near, far]) {
      sockets.add(socket);
      socket.on('error', () => {}).on('close', () => sockets.delete(socket));
    }
    carry(near, far, 'up');
    carry(far, near, 'down');
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const cut = () => sockets.forEach((socket) => socket.destroy());
  return {
    url: `http://127.0.0.1:${relay.address().port}`,
    cut,
    close() {
      cut();
      relay.close();
    },
  };
}
