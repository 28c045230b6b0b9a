import { Directory, File, Paths } from 'expo-file-system';

// iCloud backs up the documents folder, but not the cache. What the system clears is fetched again.
const folder = () => new Directory(Paths.cache, 'pictures');
const fileOf = (name) => new File(folder(), name);

/** Up to 0.2.0 the pictures were kept in the documents folder. */
async function moveFromDocuments() {
  const old = new Directory(Paths.document, 'pictures');
  if (!old.exists) return;
  folder().create({ idempotent: true });
  for (const file of old.list()) if (!fileOf(file.name).exists) await file.move(fileOf(file.name));
  old.delete();
}

/** The office's pictures that are kept for when she has no signal. */
export const pictureFiles = {
  async list() {
    await moveFromDocuments();
    const files = folder().exists ? folder().list() : [];
    return files.map(({ name, uri, size }) => ({ name, uri, bytes: size }));
  },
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
