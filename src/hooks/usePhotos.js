import { useCameraPermissions } from 'expo-camera';
import i18next from 'i18next';
import { useEffect, useMemo } from 'react';
import { byFields } from '../../rules/order';
import { showFailure } from '../helpers/toast';
import { keepShot, pickFromLibrary, takeShot } from '../services/device/camera';
import { watchForeground } from '../services/device/connection';
import { openSettings } from '../services/device/otherApps';
import { useSyncStore } from '../stores/syncStore';
import { attempt } from './attempt';
import { useList } from './useList';

/** A parent's photos, oldest first: those that the server has, and those still in the queue. */
export function usePhotos(parentId, day) {
  const { rows, state } = useList('photos', day);
  const queued = useSyncStore((it) => it.photos);
  const photos = useMemo(() => {
    const own = (photo) => photo.parentId === parentId;
    const uploaded = rows
      .filter(own)
      .map((photo) => ({ ...photo, uri: photo.remoteUrl, uploadState: 'uploaded' }));
    const byId = new Map([...queued.filter(own), ...uploaded].map((photo) => [photo.id, photo]));
    return [...byId.values()].sort(byFields('takenAt'));
  }, [rows, queued, parentId]);
  return { photos, state };
}

/** Keeps the picture that `take` gives, and hands it to `onPhoto`. She is told if that fails. */
async function capture(take, onPhoto) {
  try {
    const uri = await take();
    if (uri) await onPhoto(await keepShot(uri));
  } catch {
    showFailure(i18next.t('errors.photo_not_saved'));
  }
}

export const captureFromCamera = (camera, onPhoto) => capture(() => takeShot(camera), onPhoto);

export const captureFromLibrary = (onPhoto) => capture(pickFromLibrary, onPhoto);

/** Queues a photo of a parent that exists already. */
export const queuePhoto = ({ id }, details) => attempt(({ photos }) => photos.add([id], details));

/** Asks when the camera opens, and looks again when she comes back from Settings. */
export function useCameraAccess() {
  const [permission, , check] = useCameraPermissions({ request: true });
  useEffect(() => watchForeground(check), [check]);
  return {
    granted: permission?.granted,
    onOpenSettings: () =>
      openSettings().catch(() => showFailure(i18next.t('camera.allowInBrowser'))),
  };
}

export const retryPhoto = ({ id }) => attempt(({ photos }) => photos.retry(id));

export const discardPhoto = ({ id }) => attempt(({ photos }) => photos.discard(id));
