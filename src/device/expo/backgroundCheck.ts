import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";

const TASK_NAME = "check-notices";
/** The shortest interval that Android allows. Both systems may wait much longer. */
const MIN_INTERVAL_MINUTES = 15;

/** Call it while the bundle loads: the system starts the task without rendering the app. */
export function defineBackgroundCheck(runCheck: () => Promise<void>): void {
  TaskManager.defineTask(TASK_NAME, () =>
    runCheck().then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
}

/** A failure is ignored: the system can forbid background work, and the open app still announces. */
export async function setBackgroundCheckEnabled(isEnabled: boolean): Promise<void> {
  const change = isEnabled
    ? BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES })
    : BackgroundTask.unregisterTaskAsync(TASK_NAME);
  await change.catch(() => undefined);
}
