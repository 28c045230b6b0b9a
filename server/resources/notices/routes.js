import { form, instant } from '../../../rules/fields.js';
import { record, shaped, string } from '../../http/shapes.js';
import { tellOffice } from '../../sync/officeEvents.js';
import { listRoute, recordsFrom, workerRows } from '../lists.js';
import { endNotice } from './changes.js';
import { NOTICES } from './queries.js';

export const worker = [
  listRoute(NOTICES, {
    summary: 'The office’s changes to her jobs that she has not yet seen, oldest first',
  }),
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
      const rows = workerRows(context, NOTICES, { ids: [params.id] }).execute();
      const [notice] = await recordsFrom(context, NOTICES, rows);
      const isNewer = body.updatedAt && body.updatedAt < notice?.updatedAt;
      if (notice && !isNewer) {
        await endNotice(context, notice.id);
        await tellOffice(context, 'notice_seen', shaped(NOTICES.shape, notice));
      }
      return { id: params.id };
    },
  },
];
