import { proxyPage } from './network.js';

const UPLOAD_MS = 200;
const SLOW_UPLOAD_MS = 600_000;
const NEVER = new Promise(() => {});

export const createCipher = (device) => ({
  seal: async (text) => `${device.cipherKey}:${Buffer.from(text).toString('hex')}`,
  async open(sealed) {
    const [key, hex] = sealed.split(':');
    if (key !== device.cipherKey) throw new Error('wrong key');
    return String(Buffer.from(hex, 'hex'));
  },
});

/** The photo files, as one run of the app sees them. `device.uploadFaults` lists what befalls its next uploads. */
export function createFiles({ timeline, server, network, device, run }) {
  const whileAlive =
    (work) =>
    async (...input) =>
      run.alive ? work(...input) : NEVER;

  const upload = (id, url, { fields, headers, signal, onProgress, whileSuspended }) =>
    new Promise((resolve, reject) => {
      const fault = network.online ? device.uploadFaults.shift() : 'fail';
      const bytes = device.files.get(id);
      device.uploads.push({ id, at: timeline.now(), whileSuspended });
      signal.addEventListener('abort', reject);
      if (fault === 'hang') return;
      const takesMs = fault === 'slow' ? SLOW_UPLOAD_MS : UPLOAD_MS;
      for (let ms = 30_000; ms < takesMs; ms += 30_000) timeline.schedule(ms, onProgress);
      timeline.schedule(takesMs, async () => {
        if (!run.alive || signal.aborted) return;
        if (fault === 'fail') return reject(new Error('reset'));
        const page = proxyPage(network, { method: 'POST', url });
        if (page) return resolve({ ...page, body: page.data });
        const deliver = () =>
          server.receiveUpload({ url, headers: { ...headers, ...network.headers }, bytes, fields });
        if (fault === 'duplicate') await deliver();
        const reply = await deliver();
        if (fault === 'lostReply') reject(new Error('reset'));
        else resolve({ ...reply, body: reply.data });
      });
    });

  return {
    uriOf: async (id) => `file:///${id}`,
    has: async (id) => device.files.has(id),
    remove: whileAlive((id) => void device.files.delete(id)),
    keepOnly: whileAlive((ids) =>
      [...device.files.keys()].forEach((id) => ids.includes(id) || device.files.delete(id)),
    ),
    uploadsWhileSuspended: true,
    upload: whileAlive(upload),
  };
}
