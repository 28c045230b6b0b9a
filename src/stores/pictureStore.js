import { createStore } from 'zustand/vanilla';
import { API_URL } from '../core/config';
import { authHeaders } from '../services/api/client';
import { pictureName, picturePath } from '../services/api/pictures';
import { clock } from '../services/device/clock';
import { report } from '../services/device/crashReports';
import { pictureFiles } from '../services/device/pictureFiles';
import { keepPictures } from '../services/pictures/keeper';
import { forEachSession } from './forEachSession';
import { useSyncStore } from './syncStore';

const isRemote = (url) => /^https?:/.test(url);

const findingIn = (kept) => (url, size) => (isRemote(url) ? kept[pictureName(url, size)] : url);

/**
 * Where a picture is to be had: on this phone by `localUri`, or else from `remoteUri` with `headers`.
 * One that failed is worth another try when `lastSyncAt` has moved.
 */
export const pictureStore = createStore(() => ({
  localUri: findingIn({}),
  remoteUri: (url, size) => API_URL + picturePath(url, size),
}));

useSyncStore.subscribe(({ lastSyncAt, problem }, before) => {
  if (lastSyncAt !== before.lastSyncAt || problem !== before.problem)
    pictureStore.setState({ lastSyncAt, isOffline: ['noSignal', 'noReply'].includes(problem) });
});

const showKept = (kept) => pictureStore.setState({ localUri: findingIn(kept) });

forEachSession(async ({ services, token }) => {
  pictureStore.setState({ headers: authHeaders({ token }) });
  if (services) {
    const options = { services, files: pictureFiles, clock, onChange: showKept, onBug: report };
    return (await keepPictures(options)).stop;
  }
  showKept({});
  for (const { name } of await pictureFiles.list()) await pictureFiles.remove(name);
});
