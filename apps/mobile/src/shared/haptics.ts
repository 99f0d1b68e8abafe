import * as Haptics from 'expo-haptics';

const HAPTICS = {
  toggled: () => Haptics.selectionAsync(),
  // Light, because the gyroscope picks up the vibration at the start of the take.
  takeStarted: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  takeStopped: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  succeeded: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  failed: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(event: keyof typeof HAPTICS): void {
  // Rejects on a device without a haptic engine.
  HAPTICS[event]().catch(() => undefined);
}
