import { create } from 'zustand';
import { NOTHING_SYNCED } from '../services/session/services';

/** The latest snapshot of the signed-in user's services. Only account.js writes to it. */
export const useSyncStore = create(() => NOTHING_SYNCED);
