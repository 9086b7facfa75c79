import * as Haptics from 'expo-haptics';

const effects = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(effect: keyof typeof effects): void {
  // The call rejects on hardware without a vibration motor, which needs no handling.
  effects[effect]().catch(() => undefined);
}
