import { defineTask } from 'expo-task-manager';

import { nativeBackgroundTask } from './backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
}));

function runAsSystem(runTask) {
  nativeBackgroundTask.defineTask(runTask);
  const [, executeTask] = defineTask.mock.lastCall;
  return executeTask();
}

it('reports a finished task as a success', async () => {
  expect(await runAsSystem(async () => {})).toBe('success');
});

it('reports a rejected task as a failure', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});

  expect(await runAsSystem(() => Promise.reject(new Error('offline')))).toBe('failed');
});
