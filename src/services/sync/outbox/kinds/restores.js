import { reportRestore } from '../../../api/restores.js';

/** What this phone knew that a restored server does not: `{id, jobs, missing}`. It changes no list. */
export const restoreReport = {
  collection: 'notices',
  recordId: ({ id }) => id,
  request: reportRestore,
  isSilent: true,
  replay: () => undefined,
  settle: () => undefined,
};
