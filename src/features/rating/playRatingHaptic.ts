import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Rating } from '../../db/records';

const FEEDBACK_TYPES: Record<Rating, NotificationFeedbackType> = {
  green: NotificationFeedbackType.Success,
  yellow: NotificationFeedbackType.Warning,
  red: NotificationFeedbackType.Error,
};

/** Each rating has its own pattern, so that the shopper can tell them apart without looking. */
export function playRatingHaptic(rating: Rating): void {
  void notificationAsync(FEEDBACK_TYPES[rating]);
}
