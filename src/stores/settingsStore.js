import { create } from 'zustand';

/** This phone's choices: `language`, `wifiOnly` and the chosen `companyId`. The wiring keeps them on disk. */
export const useSettingsStore = create(() => ({}));

/** The company that she chose while she still works for it, or else her only one. */
export const activeMembershipOf = (memberships = [], companyId) =>
  memberships.find((it) => it.companyId === companyId) ??
  (memberships.length === 1 ? memberships[0] : undefined);
