import { useContext, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { PictureContext } from '../../core/PictureContext';

/**
 * The `image` props with which `expo-image` shows one `size` of a picture: the phone's copy if it has one, or
 * else the server's over any kept thumbnail. A failed one is asked for again once the server answers.
 * With nothing to show, `problem` is `offline` or `failed`.
 */
export default function usePicture(url, size) {
  const store = useContext(PictureContext);
  const [failure, setFailure] = useState();
  const local = useStore(store, (it) => it.localUri(url, size));
  const thumb = useStore(store, (it) => it.localUri(url, 'thumb'));
  const headers = useStore(store, (it) => it.headers);
  const isOffline = useStore(store, (it) => it.isOffline);
  const uri = local ?? store.getState().remoteUri(url, size);
  const hasFailed = useStore(store, (it) => failure?.uri === uri && failure.at === it.lastSyncAt);

  // In a browser, each new source object is fetched again.
  const source = useMemo(() => {
    if (hasFailed) return thumb && thumb !== uri ? { uri: thumb } : undefined;
    return local ? { uri } : { uri, headers };
  }, [hasFailed, thumb, local, uri, headers]);

  if (!source) return { problem: isOffline && !local ? 'offline' : 'failed' };
  const image = {
    source,
    // A second copy in the library's disk cache would outlive the purge of ours.
    cachePolicy: local ? 'memory' : 'disk',
    placeholder: local || hasFailed ? undefined : thumb,
    onError: () => setFailure({ uri, at: store.getState().lastSyncAt }),
  };
  return { image };
}
