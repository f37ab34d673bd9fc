import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'refresh-departures';
// The shortest interval that the library supports. Its default is 12 hours.
const MINIMUM_INTERVAL_MIN = 15;

/** Call at module scope: a background launch needs the task before any component mounts. */
export function registerBackgroundTask(runTask) {
    defineTask(TASK_NAME, async () =>
        (await runTask()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
    );
    registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN }).catch((error) =>
        console.warn(`Registering the background task failed: ${error.message}`),
    );
}
