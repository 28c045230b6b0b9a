import * as agenda from './agenda.js';
import * as jobs from './jobs.js';
import * as notes from './notes.js';
import * as reports from './reports.js';
import * as restores from './restores.js';
import * as tickets from './tickets.js';

/**
 * Every kind of write. These names are stored in the outbox, so a released one never changes.
 * `adding` and `removing` in shared.js make the usual ones. A kind gives:
 * - `collection` and `recordId(payload)`: the record that it changes.
 * - `request(write)`, where `write` is the payload with `at`, the time of her tap.
 * - `replay(record, write, author)`: the record as it looks while the write waits.
 * - `settle(cached, outcome, payload)`: what to cache once the server has answered.
 *
 * It may also give:
 * - `provides(payload)` and `needs(payload)`: a name for what a later write needs from an earlier one.
 * - `isShownBy(record, payload)`: whether the server's copy shows that it arrived.
 * - `isRepeat(record, payload)`: whether it would change nothing, as after a double tap.
 * - `holdMs(payload)`: how long it waits for Undo.
 * - `textForm(payload)`: the text that she can edit. With `replacesText`, it overwrites an earlier text.
 * - `replaces`: the kinds whose refusals on the same record it makes pointless.
 * - `objectionTo(record, payload)`: the code with which the office would now refuse it, if any.
 * - `stillHolds(record, payload)`: while true, it is sent again after a restore.
 * - `isSilent`: she did not write it, and is not told if it is refused.
 */
export const KINDS = { ...jobs, ...notes, ...reports, ...tickets, ...agenda, ...restores };
