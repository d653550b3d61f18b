import BackgroundFetch from 'react-native-background-fetch';

/** The shortest interval that either system accepts. Both wake the app less often than this. */
const WAKE_UP_INTERVAL_MIN = 15;

type WakeUpHandler = () => Promise<void>;

/** A task that is never finished makes the system stop waking the app. */
async function runTask(onWakeUp: WakeUpHandler, taskId: string): Promise<void> {
  try {
    await onWakeUp();
  } catch (error) {
    // The next wake-up repeats the work.
    console.warn('The background wake-up failed', error);
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

/** Android runs this task when the app has no activity. Call it as the bundle loads. */
export function registerHeadlessWakeUps(onWakeUp: WakeUpHandler): void {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(onWakeUp, taskId),
  );
}

/**
 * Schedules the wake-ups, and handles those that occur while the app has views. A headless task
 * must not call it, since scheduling an Android job again stops its current run.
 */
export function scheduleWakeUps(onWakeUp: WakeUpHandler): void {
  BackgroundFetch.configure(
    {
      minimumFetchInterval: WAKE_UP_INTERVAL_MIN,
      // The rest is for Android.
      enableHeadless: true,
      stopOnTerminate: false,
      startOnBoot: true,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
    },
    taskId => runTask(onWakeUp, taskId),
    taskId => BackgroundFetch.finish(taskId),
    // iOS rejects when the user has turned Background App Refresh off.
  ).catch(() => {});
}
