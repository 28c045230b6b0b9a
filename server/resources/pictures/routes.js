import { imageQuery, sendPicture } from '../../files/send.js';
import { viewerIn } from '../audiences.js';
import { found } from '../../http/refusal.js';
import { image } from '../../http/shapes.js';
import { herProperties } from '../properties/queries.js';

export const viewer = [
  {
    method: 'GET',
    path: '/pictures/:id',
    summary: 'A logo, a catalogue picture, or a house photo of one of her properties',
    query: imageQuery,
    reply: image,
    unmanaged: true,
    async handle(context) {
      const { database, params } = context;
      const picture = found(
        await database.read
          .selectFrom('pictures')
          .selectAll()
          .where('id', '=', params.id)
          .executeTakeFirst(),
      );
      const member = await viewerIn(context, picture.companyId);
      if (member && picture.propertyId) {
        found(await herProperties(member).where('id', '=', picture.propertyId).executeTakeFirst());
      }
      return sendPicture(context, picture);
    },
  },
];
