import { openAccessVault } from './accessVault.js';
import { openPhotoQueue } from './photoQueue.js';

/** The services that run beside the engine for as long as she is signed in. */
export const COMPANIONS = { photos: openPhotoQueue, vault: openAccessVault };
