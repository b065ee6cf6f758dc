import * as Haptics from 'expo-haptics';

import { usePreferences } from '@/state/preferences';

const HAPTIC_EFFECTS = {
  press: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type HapticEffect = keyof typeof HAPTIC_EFFECTS;

/** Plays `effect` unless the user has turned haptics off. */
export function playHaptic(effect: HapticEffect): void {
  if (usePreferences.getState().haptics) {
    HAPTIC_EFFECTS[effect]().catch((error) => console.warn(`Haptic "${effect}" failed`, error));
  }
}
