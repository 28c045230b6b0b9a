import * as agenda from './agenda.js';
import step from './jobStep.js';
import * as notes from './notes.js';
import * as reports from './reports.js';
import * as tickets from './tickets.js';

/** Every kind of write. These names are stored in the outbox, so a released one never changes. */
export const KINDS = { step, ...notes, ...reports, ...tickets, ...agenda };
