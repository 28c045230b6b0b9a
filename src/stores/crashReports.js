// Starts crash reports, and keeps them told of who is signed in to which company.
import { CRASH_REPORTS } from '../core/config';
import { identify, startCrashReports } from '../services/device/crashReports';
import { useSessionStore } from './sessionStore';
import { activeMembershipOf, useSettingsStore } from './settingsStore';
import { useSyncStore } from './syncStore';

startCrashReports(CRASH_REPORTS);

function nameInCrashReports() {
  const membership = activeMembershipOf(
    useSyncStore.getState().memberships,
    useSettingsStore.getState().companyId,
  );
  identify({ userId: useSessionStore.getState().user?.id, companyId: membership?.companyId });
}
[useSessionStore, useSettingsStore, useSyncStore].forEach((store) =>
  store.subscribe(nameInCrashReports),
);
