import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { Platform } from 'react-native';

// The documents folder, which unlike the cache the system never empties. A config plugin keeps it out of iCloud.
const folder = () => new Directory(Paths.document, 'photos');
const fileOf = (id) => new File(folder(), `${id}.jpg`);

export const photoFiles = {
  async keep(id, temporaryUri) {
    folder().create({ idempotent: true });
    await new File(temporaryUri).move(fileOf(id));
  },
  uriOf: async (id) => fileOf(id).uri,
  has: async (id) => fileOf(id).exists,
  async remove(id) {
    if (fileOf(id).exists) fileOf(id).delete();
  },
  async keepOnly(ids) {
    if (!folder().exists) return;
    for (const file of folder().list())
      if (!ids.includes(file.name.replace('.jpg', ''))) file.delete();
  },
  uploadsWhileSuspended: Platform.OS === 'ios',
  /** Any status resolves. */
  upload: (id, url, { fields, whileSuspended, ...options }) =>
    fileOf(id).upload(url, {
      ...options,
      sessionType: whileSuspended ? 'background' : 'foreground',
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: 'image/jpeg',
      parameters: fields,
    }),
};

/** Removes a camera's or a picker's own copy from the cache. */
export async function dropTemporary(uri) {
  const file = new File(uri);
  if (file.uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
}
