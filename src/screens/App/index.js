export { default as JobScreen } from './Job/JobScreen';
export { default as OutboxScreen } from './Outbox/OutboxScreen';
export { default as WorkerProfileScreen } from './Profile/WorkerProfileScreen';
export { default as ScheduleScreen } from './Schedule/ScheduleScreen';
