import { randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { dropTemporary, photoFiles } from './photoFiles';

const LONG_SIDE = 2048;
const QUALITY = 0.7;

/** What she picked is damaged, or is no picture. */
export class UnreadablePicture extends Error {}

const unreadable = (cause) => Promise.reject(new UnreadablePicture(undefined, { cause }));

/** The size is read from the decoded picture, since a camera's own figures can ignore its rotation. */
async function shrunk(uri) {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync().catch(unreadable);
  const { width, height } = image;
  // Resizing would also enlarge a small picture.
  if (Math.max(width, height) > LONG_SIDE) {
    image.release();
    image = await context
      .resize(width >= height ? { width: LONG_SIDE } : { height: LONG_SIDE })
      .renderAsync();
  }
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY })).uri;
  } finally {
    image.release();
    context.release();
  }
}

/** Shrinks a shot and keeps it where a restart finds it. Gives the photo's id. */
export async function keepShot(uri) {
  const id = randomUUID();
  await photoFiles.keep(id, await shrunk(uri));
  await dropTemporary(uri);
  return id;
}

/** In a browser the camera says it is ready a moment before it has a frame to give. */
export async function takeShot(camera, triesLeft = 30) {
  try {
    return (await camera.takePictureAsync()).uri;
  } catch (error) {
    if (error.code !== 'ERR_CAMERA_NOT_READY' || triesLeft === 0) throw error;
    await new Promise((resolve) => setTimeout(resolve, 100));
    return takeShot(camera, triesLeft - 1);
  }
}

/** The system's own picker, which needs no permission. Gives nothing if she picks nothing. */
export const pickFromLibrary = async () =>
  (await launchImageLibraryAsync({ mediaTypes: 'images' }).catch(unreadable)).assets?.[0].uri;
