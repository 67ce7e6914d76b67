import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

/** The app's one periodic task, which the system runs when it sees fit. */
export interface BackgroundTaskAdapter {
  /** Call it as the bundle loads: the system may start the app for the task alone, with no view. */
  defineTask: (runTask: () => Promise<void>) => void;
  scheduleTask: () => Promise<void>;
  cancelTask: () => Promise<void>;
}

const TASK_NAME = 'fetch-notifications';
// The shortest interval that Android allows. iOS treats it as a lower bound.
const MINIMUM_INTERVAL_MIN = 15;

export const nativeBackgroundTask: BackgroundTaskAdapter = {
  defineTask(runTask) {
    TaskManager.defineTask(TASK_NAME, async () => {
      try {
        await runTask();
        return BackgroundTask.BackgroundTaskResult.Success;
      } catch (error) {
        console.warn(error);
        return BackgroundTask.BackgroundTaskResult.Failed;
      }
    });
  },
  scheduleTask: () =>
    BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN }),
  cancelTask: () => BackgroundTask.unregisterTaskAsync(TASK_NAME),
};
