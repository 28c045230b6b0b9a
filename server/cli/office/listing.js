const NEWEST = 100;

export const BY_JOB = { '--job <job>': 'only this job’s' };
export const WORKER = { '--worker <worker>': 'her email, her id, or whole words of her name' };
export const PROPERTY = { '--property <property>': 'its id, or whole words of its name' };
export const byStatus = (statuses) => ({ '--status <status>': statuses.join(', ') });

/** The `list` command of something that the office reads newest first. */
export const newest = (collection, takes) => ({
  about: 'list the newest',
  takes: { ...takes, '--limit <count>': `how many (default ${NEWEST})` },
  run: (office, { job, worker, invoice, parentId, limit = NEWEST, ...filters }) =>
    office.list(`/office/${collection}`, {
      ...filters,
      limit,
      jobId: job?.id,
      userId: worker?.id,
      invoiceId: invoice?.id,
      parentId: parentId?.id,
    }),
});

export const timeIn = (office, field) => (row) => office.showTime(row[field]);
export const moneyIn = (office, field) => (row) => office.showMoney(row[field]);

/** The columns that begin a table of what was added to jobs. */
export const whoAndWhere = (office) => ({
  Id: 'id',
  When: timeIn(office, 'createdAt'),
  Property: 'propertyName',
  Worker: 'workerName',
});

export const showDelivery = (delivered) => (delivered ? 'on her phone' : 'not on her phone yet');

export const TO_COME = { 'Photos to come': ({ photosToCome }) => photosToCome || '' };
