/** The lists, besides her jobs, in which a phone counts the records that a restore lost. */
export const RESTORED_LISTS = [
  'notes',
  'supplyLines',
  'extras',
  'incidents',
  'tickets',
  'photos',
  'blockedDays',
];

/** One report names at most this many jobs: those that start latest. */
export const RESTORED_JOBS_MAX = 100;
