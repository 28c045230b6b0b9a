import { useCameraPermissions } from 'expo-camera';
import i18next from 'i18next';
import { useEffect, useState } from 'react';
import { showFailure } from '../helpers/toast';
import { keepShot, pickFromLibrary, takeShot, UnreadablePicture } from '../services/device/camera';
import { watchAppState } from '../services/device/connection';
import { openSettings } from '../services/device/otherApps';
import { photoFiles } from '../services/device/photoFiles';

/** Keeps the picture that `take` gives, and hands its id to `onPhoto`. Gives an error code if that fails. */
async function capture(take, onPhoto) {
  try {
    const uri = await take();
    if (uri) await onPhoto(await keepShot(uri));
  } catch (error) {
    return error instanceof UnreadablePicture ? 'picture_unreadable' : 'photo_not_saved';
  }
}

export const captureFromCamera = (camera, onPhoto) => capture(() => takeShot(camera), onPhoto);

export const captureFromLibrary = (onPhoto) => capture(pickFromLibrary, onPhoto);

/** Asks when the camera opens, and looks again when she comes back from Settings. */
export function useCameraAccess() {
  const [permission, , check] = useCameraPermissions({ request: true });
  useEffect(() => watchAppState((isInFront) => isInFront && check()), [check]);
  return {
    granted: permission?.granted,
    onOpenSettings: () =>
      openSettings().catch(() => showFailure(i18next.t('camera.allowInBrowser'))),
  };
}

/** Where a photo that she has taken, but not yet queued, is on this phone. */
export function useShotUri(id) {
  const [uri, setUri] = useState();
  useEffect(() => void photoFiles.uriOf(id).then(setUri, () => setUri(undefined)), [id]);
  return uri;
}
