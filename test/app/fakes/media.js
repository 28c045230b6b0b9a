// Stand-ins for the camera, pictures, files and AES, following each library's own source.
import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';
import { device, isIos, permission } from './device';
import { uploader } from './networking';

const CACHE = 'file:///cache';

function cached(picture) {
  const uri = `${CACHE}/${randomUUID()}.jpg`;
  device.files.set(uri, picture);
  return uri;
}

export function fileSystem() {
  const upload = uploader();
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
    get size() {
      return device.files.get(this.uri)?.length ?? 0;
    }
    write(content) {
      if (!device.files.has(this.uri.replace(/\/[^/]+$/, ''))) throw new Error('No such folder');
      if (content instanceof ArrayBuffer) throw new Error('Only a string or a typed array');
      device.files.set(this.uri, content);
    }
    async move(destination) {
      if (!this.exists || destination.exists) throw new Error('No such file, or one in the way');
      destination.write(device.files.get(this.uri));
      this.delete();
      this.uri = destination.uri;
    }
    upload(url, options) {
      return upload(device.files.get(this.uri), url, options);
    }
  }
  class Directory extends Entry {
    create({ idempotent } = {}) {
      if (this.exists && !idempotent) throw new Error('The folder exists');
      device.files.set(this.uri, 'folder');
    }
    delete() {
      this.list().forEach((file) => file.delete());
      if (!device.files.delete(this.uri)) throw new Error('No such folder');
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
    // Rotation lock is on, so an iPhone's shot is upright only if the view follows the accelerometer.
    CameraView({ ref, onCameraReady, responsiveOrientationWhenOrientationLocked }) {
      const knowsItsSide = !isIos() || responsiveOrientationWhenOrientationLocked;
      useImperativeHandle(ref, () => ({
        async takePictureAsync() {
          const isLandscape = device.heldSideways && knowsItsSide;
          const [width, height] = isLandscape ? [4096, 3072] : [3072, 4096];
          return { uri: cached({ width, height }) };
        },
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
      return { bytes, combinedSize: bytes.length, ivSize: 12, tagSize: 16 };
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
  async aesDecryptAsync({ bytes: sealed }, key) {
    const decipher = createDecipheriv('aes-256-gcm', key.bytes, sealed.subarray(0, 12)).setAuthTag(
      sealed.subarray(-16),
    );
    // Android 7 to 9 leaves room for the tag in its output, and the module returns all of it.
    const padding = Buffer.alloc(isIos() ? 0 : 16);
    return Uint8Array.from(
      Buffer.concat([decipher.update(sealed.subarray(12, -16)), decipher.final(), padding]),
    );
  },
};
