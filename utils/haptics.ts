import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

export function feelPress(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}

export function feelAnswer(right: boolean): void {
  void notificationAsync(right ? NotificationFeedbackType.Success : NotificationFeedbackType.Error);
}
