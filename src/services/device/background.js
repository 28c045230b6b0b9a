import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK = 'crew-catch-up';
const EVERY_MINUTES = 15;

/** Must be called while the bundle loads: the system can start the task with no screen at all. */
export function defineBackgroundWork(work) {
  TaskManager.defineTask(TASK, () =>
    work().then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
}

export const scheduleBackgroundWork = () =>
  BackgroundTask.registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES });
