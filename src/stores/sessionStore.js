import { create } from 'zustand';

/**
 * `phase` is `starting`, `ready`, or why the app cannot start. Signed in, there are `user` and her
 * `services`; signed out, `ended` may say why.
 */
export const useSessionStore = create(() => ({ phase: 'starting' }));

export const currentServices = () => useSessionStore.getState().services;
