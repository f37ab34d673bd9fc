import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { registerBackgroundTask } from '../../../includes/platform/backgroundTask.js';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
    BackgroundTaskResult: { Success: 1, Failed: 2 },
    registerTaskAsync: jest.fn(async () => {}),
}));

test('registers the task at the minimum interval', () => {
    registerBackgroundTask(async () => true);

    expect(registerTaskAsync).toHaveBeenCalledWith('refresh-departures', { minimumInterval: 15 });
});

test.each([
    [true, 1],
    [false, 2],
])('reports the outcome %p as result %i', async (isSuccess, expectedResult) => {
    registerBackgroundTask(async () => isSuccess);
    const [, runTask] = defineTask.mock.lastCall;

    expect(await runTask()).toBe(expectedResult);
});
