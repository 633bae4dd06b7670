import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundTask } from '../ports/background-task';

const NAME = 'refresh-roster';
const { Success, Failed } = BackgroundTaskResult;

export const backgroundTask: BackgroundTask = {
  define: (work) =>
    defineTask(NAME, () =>
      work().then(
        () => Success,
        () => Failed,
      ),
    ),
  setScheduled: (scheduled) =>
    scheduled ? registerTaskAsync(NAME, { minimumInterval: 15 }) : unregisterTaskAsync(NAME),
};
