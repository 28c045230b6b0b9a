import { parsed } from '../storage/records.js';
import { authHeaders, Fault, ownReply } from './client.js';

const UPLOAD_FIELDS = [
  'id',
  'parentType',
  'parentId',
  'phase',
  'takenAt',
  'area',
  'propertyId',
  'offerId',
];

export const listPhotos = ({ from, to }) => ({ path: '/photos', query: { from, to } });

/** Tells the office not to wait for a photo that a write has named. */
export const discardPhoto = ({ id, parentId }) => ({
  method: 'DELETE',
  path: `/photos/${id}`,
  body: { parentId },
});

const lowerCased = (headers) =>
  Object.fromEntries(Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]));

/** Uploads a queued photo through `files.upload`, with no time limit of its own. */
export async function uploadPhoto(
  { files, baseUrl },
  photo,
  { token, signal, onProgress, whileSuspended },
) {
  const fields = UPLOAD_FIELDS.filter((name) => photo[name]).map((name) => [name, photo[name]]);
  const reply = await files
    .upload(photo.id, `${baseUrl}/photos`, {
      fields: Object.fromEntries(fields),
      headers: authHeaders({ token, companyId: photo.companyId }),
      signal,
      onProgress,
      whileSuspended,
    })
    .catch(() => null);
  if (!reply) throw new Fault('no reply');
  return ownReply({
    status: reply.status,
    headers: lowerCased(reply.headers),
    body: parsed(reply.body),
  });
}
