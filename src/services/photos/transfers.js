import { uploadPhoto } from '../api/photos.js';

const STALL_MS = 60_000;

/** The uploads that are under way. They may take any time, so long as bytes keep moving. */
export function createTransfers({ connection, files, baseUrl, clock }) {
  const running = new Map();
  let wifiOnly = false;
  let appIsActive = true;
  let stallTimer;

  // The system's uploader takes whatever link there is, so Wi-Fi-only cannot use it.
  const outliveSuspension = () => Boolean(files.uploadsWhileSuspended) && !wifiOnly;

  /**
   * One timer serves all, since the system lets uploads wait for each other. It runs only while
   * the app is active: a suspended app hears of no progress, and would find it run out on waking.
   */
  function restartStallTimer() {
    clock.clearTimeout(stallTimer);
    if (!appIsActive || running.size === 0) return;
    stallTimer = clock.setTimeout(() => running.forEach(({ bytes }) => bytes.abort()), STALL_MS);
  }

  const interruptAll = () => running.forEach(({ request }) => request.abort());

  return {
    has: (id) => running.has(id),
    interrupt: (id) => running.get(id)?.request.abort(),
    interruptAll,
    /** Whether the system would go on with every photo that it is handed now. */
    canHandOver: () => !appIsActive && outliveSuspension(),

    setWifiOnly(only) {
      if (only && outliveSuspension()) interruptAll();
      wifiOnly = only;
    },

    setAppActive(isActive) {
      if (isActive === appIsActive) return;
      appIsActive = isActive;
      running.forEach((transfer) => (transfer.maySpanSuspension = true));
      restartStallTimer();
    },

    /** Marks a photo as under way until `end`. `upload` gives the server's reply, or throws. */
    begin(photo) {
      const [request, bytes] = [new AbortController(), new AbortController()];
      request.signal.addEventListener('abort', () => bytes.abort());

      function send({ token }) {
        restartStallTimer();
        return uploadPhoto({ files, baseUrl }, photo, {
          token,
          signal: bytes.signal,
          onProgress: restartStallTimer,
          whileSuspended: outliveSuspension(),
        });
      }

      const transfer = {
        request,
        bytes,
        maySpanSuspension: false,
        upload: () => connection.exchange(send, request),
        end() {
          running.delete(photo.id);
          restartStallTimer();
        },
      };
      running.set(photo.id, transfer);
      return transfer;
    },
  };
}
