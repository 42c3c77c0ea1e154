import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

/** For a logged tune or a status change. */
export function playTapHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Medium);
}

/** For a match. */
export function playSuccessHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}
