import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { logError } from '../log';
import type { BackgroundTask } from '../ports/background-task';

const NAME = 'refresh-roster';
const { Success, Failed } = BackgroundTaskResult;

export const backgroundTask: BackgroundTask = {
  define: (work) =>
    defineTask(NAME, () =>
      work().then(
        () => Success,
        (error: unknown) => {
          logError('run the background task', error);
          return Failed;
        },
      ),
    ),
  setScheduled: (scheduled) =>
    scheduled ? registerTaskAsync(NAME, { minimumInterval: 15 }) : unregisterTaskAsync(NAME),
};
