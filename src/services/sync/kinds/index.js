import step from './jobStep.js';

/** Every kind of write. These names are stored in the outbox, so a released one never changes. */
export const KINDS = { step };
