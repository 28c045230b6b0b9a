const NEWEST = '100';

export const BY_JOB = { '--job <id>': 'only this job’s' };
export const byStatus = (statuses) => ({ '--status <status>': statuses.join(', ') });

/** The `list` command of something that the office reads newest first. */
export const newest = (collection, takes) => ({
  about: 'list the newest',
  takes: { ...takes, '--limit <count>': `how many (default ${NEWEST})` },
  run: async (desk, { job: jobId, worker, limit = NEWEST, ...filters }) =>
    desk.list(`/office/${collection}`, {
      ...filters,
      jobId,
      limit,
      userId: (await desk.worker(worker))?.id,
    }),
});

/** The columns that begin a table of what workers added to jobs. */
export const whoAndWhere = (desk) => ({
  Id: 'id',
  When: ({ createdAt }) => desk.showTime(createdAt),
  Property: 'propertyName',
  Worker: 'workerName',
});

export const TO_COME = { 'Photos to come': ({ photosToCome }) => photosToCome || '' };
