import * as resources from './all.js';

/** Every resource's routes for one audience, or with `writes` their kinds of write. */
export const entriesFor = (name) => Object.values(resources).flatMap((it) => it[name] ?? []);
