import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { DeviceServices } from '../types';

const TASK = 'send-waiting-work';
/** The least that Android allows. Both systems choose the real time, and wait for a network. */
const INTERVAL_MINUTES = 15;

export const runInBackground: DeviceServices['runInBackground'] = (work) => {
    defineTask(TASK, () =>
        work().then(
            () => BackgroundTaskResult.Success,
            () => BackgroundTaskResult.Failed,
        ),
    );
    return registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });
};
