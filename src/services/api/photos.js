import { parsed } from '../storage/records.js';
import { authHeaders, deadline, Fault, ownReply } from './client.js';

const STALL_MS = 60_000;
const UPLOAD_FIELDS = ['id', 'parentType', 'parentId', 'phase', 'takenAt', 'area', 'propertyId'];

export const listPhotos = ({ from, to }) => ({ path: '/photos', query: { from, to } });

/** Tells the office not to wait for a photo that a write has named. */
export const discardPhoto = ({ id }) => ({ method: 'DELETE', path: `/photos/${id}`, body: {} });

const lowerCased = (headers) =>
  Object.fromEntries(Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]));

/** Uploads a queued photo through `files.upload`. It may take any time, so long as bytes keep moving. */
export async function uploadPhoto({ files, clock, baseUrl }, photo, { token, signal }) {
  const timeout = deadline(clock, STALL_MS, signal);
  const fields = UPLOAD_FIELDS.filter((name) => photo[name]).map((name) => [name, photo[name]]);
  const reply = await files
    .upload(photo.id, `${baseUrl}/photos`, {
      fields: Object.fromEntries(fields),
      headers: authHeaders({ token, companyId: photo.companyId }),
      signal: timeout.signal,
      onProgress: timeout.restart,
    })
    .catch(() => null);
  timeout.clear();
  if (!reply) throw new Fault('no reply');
  return ownReply({
    status: reply.status,
    headers: lowerCased(reply.headers),
    body: parsed(reply.body),
  });
}
