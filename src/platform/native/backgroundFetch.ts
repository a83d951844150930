import BackgroundFetch from 'react-native-background-fetch';

/** The shortest interval that either system allows. */
const FETCH_INTERVAL_MINUTES = 15;

/** Runs `task` periodically while the app is in the background or, on Android, terminated. */
export function registerBackgroundFetch(task: () => Promise<void>): void {
  async function runTask(taskId: string): Promise<void> {
    try {
      await task();
    } finally {
      BackgroundFetch.finish(taskId);
    }
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
  );
  BackgroundFetch.configure(
    {
      minimumFetchInterval: FETCH_INTERVAL_MINUTES,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    },
    runTask,
    taskId => BackgroundFetch.finish(taskId),
    // iOS rejects if the user has turned background refresh off. Notifications then arrive at launch.
  ).catch(() => undefined);
}
