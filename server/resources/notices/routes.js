import { form, instant } from '../../../rules/fields.js';
import { list, record, shaped, string } from '../../http/shapes.js';
import { restate } from '../../sync/journal.js';
import { tellOffice } from '../../sync/officeEvents.js';
import { asNotice, endNotice, noticeShape, openNoticesOf } from './queries.js';

export const worker = [
  {
    method: 'GET',
    path: '/notices',
    summary: 'The office’s changes to her jobs that she has not yet seen, oldest first',
    reply: list(noticeShape),
    handle: async (context) =>
      (await openNoticesOf(context).orderBy('createdAt').orderBy('id').execute()).map(asNotice),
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
      const notice = await openNoticesOf(context).where('id', '=', params.id).executeTakeFirst();
      const isNewer = body.updatedAt && body.updatedAt < notice?.updatedAt;
      if (notice && !isNewer) {
        await endNotice(context, notice.id);
        await tellOffice(context, 'notice_seen', shaped(noticeShape, asNotice(notice)));
      } else {
        restate(context, 'notices', params.id);
      }
      return { id: params.id };
    },
  },
];
