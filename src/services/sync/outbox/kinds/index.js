import * as agenda from './agenda.js';
import * as jobs from './jobs.js';
import * as notes from './notes.js';
import * as reports from './reports.js';
import * as restores from './restores.js';
import * as tickets from './tickets.js';

/** Every kind of write. These names are stored in the outbox, so a released one never changes. */
export const KINDS = { ...jobs, ...notes, ...reports, ...tickets, ...agenda, ...restores };
