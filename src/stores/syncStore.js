import { create } from 'zustand';

export const NOTHING_SYNCED = { items: [], lists: {}, photos: [], access: {}, offline: false };

/** The latest snapshot of the signed-in user's services. Only account.js writes to it. */
export const useSyncStore = create(() => NOTHING_SYNCED);
