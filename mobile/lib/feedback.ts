import * as Haptics from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';
import Toast from 'react-native-toast-message';

function feel(haptic: () => Promise<void>): void {
  // A browser has no haptics, and a phone may have them turned off.
  if (Platform.OS !== 'web') haptic().catch(() => undefined);
}

export const feelTap = () => feel(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light));

export function feelOutcome(outcome: 'success' | 'error'): void {
  const { Success, Error } = Haptics.NotificationFeedbackType;
  feel(() => Haptics.notificationAsync(outcome === 'success' ? Success : Error));
}

export function report(outcome: 'success' | 'error', sentence: string): void {
  feelOutcome(outcome);
  AccessibilityInfo.announceForAccessibility(sentence);
  Toast.show({ type: outcome, text1: sentence, visibilityTime: outcome === 'error' ? 6000 : 2500 });
}
