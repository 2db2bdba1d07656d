import * as ExpoHaptics from 'expo-haptics';

import type { Haptics } from './types';

/** A device with no motor loses nothing else. */
const feel = (feedback: Promise<void>) => void feedback.catch(() => {});

export const haptics: Haptics = {
    tap: () => feel(ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light)),
    tick: () => feel(ExpoHaptics.selectionAsync()),
    success: () =>
        feel(ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success)),
};
