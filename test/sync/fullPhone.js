import { randomUUID } from 'node:crypto';
import { createCaller } from '../../server/client/caller.js';
import { JPEG } from '../../server/test/support/company.js';
import { COMPANIONS } from '../../src/services/sync/companions.js';
import { SOURCES } from '../../src/services/sync/sources.js';
import { scene } from './scene.js';

const UPLOAD_MS = 200;

/** The parts for a phone that keeps every list, and has the photo queue and the access vault. */
export function fullEquipment(thePhone) {
  const device = { files: new Map(), uploads: [], uploadFaults: [], cipherKey: 'first key' };

  const equip = ({ timeline, transport }) => ({
    sources: SOURCES,
    companions: COMPANIONS,
    baseUrl: '',
    cipher: {
      seal: async (text) => `${device.cipherKey}:${Buffer.from(text).toString('hex')}`,
      async open(sealed) {
        const [key, hex] = sealed.split(':');
        if (key !== device.cipherKey) throw new Error('wrong key');
        return String(Buffer.from(hex, 'hex'));
      },
    },
    files: {
      uriOf: async (id) => `file:///${id}`,
      has: async (id) => device.files.has(id),
      remove: async (id) => void device.files.delete(id),
      keepOnly: async (ids) =>
        [...device.files.keys()].forEach((id) => ids.includes(id) || device.files.delete(id)),
      upload: (id, url, { fields, headers, signal, onProgress }) =>
        new Promise((resolve, reject) => {
          const { run, network } = thePhone();
          const fault = network.online ? device.uploadFaults.shift() : 'fail';
          device.uploads.push({ id, at: timeline.now() });
          signal.addEventListener('abort', reject);
          if (fault === 'hang') return;
          if (fault === 'slow')
            for (let second = 30; second < 600; second += 30)
              timeline.schedule(second * 1000, onProgress);
          timeline.schedule(fault === 'slow' ? 600_000 : UPLOAD_MS, async () => {
            if (!run.alive || signal.aborted) return;
            if (fault === 'fail') return reject(new Error('reset'));
            const reply = await createCaller(transport, () => headers).upload(
              'POST',
              url,
              device.files.get(id),
              fields,
            );
            if (fault === 'lostReply') reject(new Error('reset'));
            else resolve({ ...reply, body: String(reply.bytes) });
          });
        }),
    },
  });
  return { device, equip };
}

export async function fullScene(options) {
  const { device, equip } = fullEquipment(() => built.phone);
  const built = await scene({ ...options, equip });
  const services = () => built.phone.state.services;

  function shoot(bytes = JPEG) {
    const id = randomUUID();
    device.files.set(id, bytes);
    return id;
  }

  return {
    ...built,
    device,
    services,
    shoot,
    photos: () => services().snapshot().photos,
    async addProof(bytes) {
      const details = {
        companyId: built.office.id,
        parentType: 'job',
        parentId: built.job.id,
        phase: 'proof',
      };
      await built.phone.do(() => services().photos.add([shoot(bytes)], details));
    },
  };
}
