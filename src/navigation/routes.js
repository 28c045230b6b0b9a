import * as screens from '../screens/App';

/** `key` names a tab's icon and its title. */
export const TABS = [
  { name: 'Schedule', key: 'schedule', screen: screens.ScheduleScreen, countsUnanswered: true },
  { name: 'Profile', key: 'profile', screen: screens.WorkerProfileScreen },
];

/** The screens that open over the tabs. Each is given ids, and reads the rest from the stores. */
export const PAGES = {
  Job: screens.JobScreen,
  Outbox: screens.OutboxScreen,
};
