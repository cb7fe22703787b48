import * as Haptics from 'expo-haptics';

// Haptic feedback is optional: a device without a vibration motor rejects these calls.
const ignoreError = () => {};

export function playTapHaptic() {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignoreError);
}

export function playSuccessHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError);
}

export function playErrorHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(ignoreError);
}
