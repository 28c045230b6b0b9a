import { ANSWERS } from './answers.js';
import { CORRECTIONS } from './corrections.js';
import { MISHAPS } from './mishaps.js';
import { OFFICE_JOBS } from './officeJobs.js';
import { OFFICE_RECORDS } from './officeRecords.js';
import { RECORDS } from './records.js';

export const MOVES = {
  ...ANSWERS,
  ...RECORDS,
  ...CORRECTIONS,
  ...OFFICE_JOBS,
  ...OFFICE_RECORDS,
  ...MISHAPS,
};
