import { parsed } from '../storage/keys.js';
import { authHeaders, Fault, ownReply } from './client.js';

const STALL_MS = 60_000;

const lowerCased = (headers) =>
  Object.fromEntries(Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]));

/** Uploads a queued photo through `files.upload`. It may take any time, so long as bytes keep moving. */
export async function uploadPhoto({ files, clock, baseUrl }, photo, { token, signal }) {
  const { id, parentType, parentId, area, phase, takenAt, companyId } = photo;
  const request = new AbortController();
  const abort = () => request.abort();
  let timer;
  const onProgress = () => {
    clock.clearTimeout(timer);
    timer = clock.setTimeout(abort, STALL_MS);
  };
  onProgress();
  signal.addEventListener('abort', abort);
  const fields = { id, parentType, parentId, phase, takenAt, ...(area && { area }) };
  const reply = await files
    .upload(id, `${baseUrl}/photos`, {
      fields,
      headers: authHeaders({ token, companyId }),
      signal: request.signal,
      onProgress,
    })
    .catch(() => null);
  clock.clearTimeout(timer);
  signal.removeEventListener('abort', abort);
  if (!reply) throw new Fault('no reply');
  return ownReply({
    status: reply.status,
    headers: lowerCased(reply.headers),
    body: parsed(reply.body),
  });
}
