// Stand-ins for the camera, pictures, files and AES, following each library's own source.
import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';
import { JPEG } from '../../../server/test/support/company';
import { radioUpload } from '../support/network';
import { device, permission } from './device';

const CACHE = 'file:///cache';

function cached(picture) {
  const uri = `${CACHE}/${randomUUID()}.jpg`;
  device.files.set(uri, picture);
  return uri;
}

export function fileSystem() {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
      this.name = this.uri.split('/').pop();
    }
    get exists() {
      return device.files.has(this.uri);
    }
  }
  class File extends Entry {
    delete() {
      if (!device.files.delete(this.uri)) throw new Error('No such file');
    }
    async move({ uri }) {
      if (!this.exists || !device.files.has(uri.replace(/\/[^/]+$/, '')))
        throw new Error('No such file or folder');
      device.files.set(uri, device.files.get(this.uri));
      this.delete();
    }
    async upload(url, { uploadType, fieldName, parameters, headers }) {
      if (uploadType !== 1 || Object.values(parameters).some((it) => typeof it !== 'string'))
        throw new Error('Bad options');
      device.uploaded.push(device.files.get(this.uri));
      return radioUpload(url, headers, { ...parameters, [fieldName]: JPEG });
    }
  }
  class Directory extends Entry {
    create() {
      device.files.set(this.uri, 'folder');
    }
    list() {
      return [...device.files.keys()]
        .filter((uri) => uri.startsWith(`${this.uri}/`))
        .map((uri) => new File(uri));
    }
  }
  const Paths = { cache: { uri: CACHE }, document: { uri: device.documents } };
  return { File, Directory, Paths, UploadType: { BINARY_CONTENT: 0, MULTIPART: 1 } };
}

export const imageManipulator = () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri) {
      let { width, height } = device.files.get(uri);
      const context = {
        release() {},
        resize(size) {
          const scale = size.width ? size.width / width : size.height / height;
          [width, height] = [width * scale, height * scale];
          return context;
        },
        renderAsync: async () => ({
          width,
          height,
          release() {},
          saveAsync: async (options) => ({ uri: cached({ width, height, ...options }) }),
        }),
      };
      return context;
    },
  },
});

export function camera() {
  const { useEffect, useImperativeHandle } = require('react');
  return {
    useCameraPermissions: () => [permission('camera'), null, async () => {}],
    CameraView({ ref, onCameraReady }) {
      useImperativeHandle(ref, () => ({
        takePictureAsync: async () => ({ uri: cached({ width: 4096, height: 3072 }) }),
      }));
      // eslint-disable-next-line react-hooks/exhaustive-deps -- the native view reports once
      useEffect(() => onCameraReady(), []);
      return null;
    },
  };
}

export const imagePicker = () => ({
  launchImageLibraryAsync: async () => ({ assets: [{ uri: cached({ width: 600, height: 800 }) }] }),
});

const keyOf = (bytes) => ({ bytes, encoded: async (encoding) => bytes.toString(encoding) });

export const aes = {
  AESEncryptionKey: {
    generate: async () => keyOf(randomBytes(32)),
    import: async (text, encoding) => keyOf(Buffer.from(text, encoding)),
  },
  AESSealedData: {
    fromCombined(bytes) {
      if (!ArrayBuffer.isView(bytes)) throw new Error('Android takes only bytes');
      return bytes;
    },
  },
  async aesEncryptAsync(plain, key) {
    const nonce = randomBytes(12);
    const cipher = createCipheriv('aes-256-gcm', key.bytes, nonce);
    const combined = Buffer.concat([
      nonce,
      cipher.update(plain),
      cipher.final(),
      cipher.getAuthTag(),
    ]);
    return { combined: async (encoding) => combined.toString(encoding) };
  },
  async aesDecryptAsync(sealed, key) {
    const decipher = createDecipheriv('aes-256-gcm', key.bytes, sealed.subarray(0, 12)).setAuthTag(
      sealed.subarray(-16),
    );
    return Uint8Array.from(
      Buffer.concat([decipher.update(sealed.subarray(12, -16)), decipher.final()]),
    );
  },
};
