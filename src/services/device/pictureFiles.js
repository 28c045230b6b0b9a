import { Directory, File, Paths } from 'expo-file-system';

// The documents folder, which unlike the cache the system never empties.
const folder = () => new Directory(Paths.document, 'pictures');
const fileOf = (name) => new File(folder(), name);

/** The office's pictures that are kept for when she has no signal. */
export const pictureFiles = {
  list: async () =>
    (folder().exists ? folder().list() : []).map(({ name, uri, size }) => ({
      name,
      uri,
      bytes: size,
    })),
  /** Gives its URI. It gets its name once it is whole, so a kill never leaves half a picture. */
  async save(name, bytes) {
    folder().create({ idempotent: true });
    const part = fileOf('part');
    part.write(bytes);
    await part.move(fileOf(name));
    return fileOf(name).uri;
  },
  async remove(name) {
    if (fileOf(name).exists) fileOf(name).delete();
  },
};
