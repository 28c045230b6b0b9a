import { openAccessVault } from '../access/vault.js';
import { openPhotoQueue } from '../photos/queue.js';

/** The services that run beside the engine for as long as she is signed in. */
export const COMPANIONS = { photos: openPhotoQueue, vault: openAccessVault };
