import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

const FEEDBACK_BY_VERDICT = {
  safe: NotificationFeedbackType.Success,
  suspicious: NotificationFeedbackType.Warning,
  dangerous: NotificationFeedbackType.Error,
};

export const haptics = {
  // A device without a vibration motor rejects; the verdict is on screen either way.
  playVerdict: (verdict) => notificationAsync(FEEDBACK_BY_VERDICT[verdict]).catch(() => {}),
};
