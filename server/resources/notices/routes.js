import { form, instant } from '../../../rules/fields.js';
import { list, record, shaped, string } from '../../http/shapes.js';
import { tellOffice } from '../../sync/officeEvents.js';
import { endNotice } from './changes.js';
import { noticeShape, openNotices, presentNotices } from './queries.js';

export const worker = [
  {
    method: 'GET',
    path: '/notices',
    summary: 'The office’s changes to her jobs that she has not yet seen, oldest first',
    reply: list(noticeShape),
    handle: async (context) =>
      presentNotices(
        context,
        await openNotices(context).orderBy('createdAt').orderBy('id').execute(),
      ),
  },
];

export const writes = [
  {
    method: 'POST',
    path: '/notices/:id/seen',
    summary: 'End a notice, unless it has changed since the version that she saw',
    body: form({ updatedAt: instant() }),
    isBodyOptional: true,
    reply: record({ id: string }),
    async apply(context) {
      const { params, body } = context;
      const [notice] = await presentNotices(
        context,
        await openNotices(context, [params.id]).execute(),
      );
      const isNewer = body.updatedAt && body.updatedAt < notice?.updatedAt;
      if (notice && !isNewer) {
        await endNotice(context, notice.id);
        await tellOffice(context, 'notice_seen', shaped(noticeShape, notice));
      }
      return { id: params.id };
    },
  },
];
