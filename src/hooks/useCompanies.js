import { useContext } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { CompanyContext } from '../core/CompanyContext';
import { scheduleOf } from '../stores/selectors/schedule';
import { activeMembershipOf, changeSettings, useSettingsStore } from '../stores/settingsStore';
import { useSyncStore } from '../stores/syncStore';

export function useActiveMembership() {
  const companyId = useSettingsStore((state) => state.companyId);
  return useSyncStore((state) => activeMembershipOf(state.memberships, companyId));
}

/** The membership that this screen belongs to. */
export const useMembership = () => useContext(CompanyContext);

const findMembership = (memberships, { companyId }) =>
  memberships?.find((it) => it.companyId === companyId);

export const membershipOf = (record) => findMembership(useSyncStore.getState().memberships, record);

/** A record's company, for wording it. The notice of a lost one carries what is known of its `company`. */
export function useCompanyOf(record) {
  const memberships = useSyncStore((state) => state.memberships);
  const membership = findMembership(memberships, record);
  return membership ? { ...membership, isOneOfSeveral: memberships.length > 1 } : record.company;
}

const countUnanswered = ({ jobs }) => scheduleOf(jobs).unanswered.length;

export function useUnansweredCount() {
  const { companyId } = useMembership();
  return useSyncStore(({ lists }) => (lists[companyId] ? countUnanswered(lists[companyId]) : 0));
}

/** How many jobs wait for her answer in each of her other companies that has any. */
export function useUnansweredElsewhere() {
  const { companyId } = useMembership();
  return useSyncStore(
    useShallow(({ lists }) => {
      const counts = Object.entries(lists).map(([id, own]) => [id, countUnanswered(own)]);
      return Object.fromEntries(counts.filter(([id, count]) => id !== companyId && count > 0));
    }),
  );
}

/** Her companies with their unanswered jobs counted; undefined until they have been fetched. */
export function useCompanies() {
  const memberships = useSyncStore((state) => state.memberships);
  const lists = useSyncStore((state) => state.lists);
  return {
    companies: memberships?.map((it) => ({
      ...it,
      unanswered: countUnanswered(lists[it.companyId]),
    })),
    choose: (companyId) => changeSettings({ companyId }),
  };
}
