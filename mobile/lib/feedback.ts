import * as Haptics from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';
import Toast from 'react-native-toast-message';

function triggerHaptic(haptic: () => Promise<void>): void {
  // A browser has no haptics, and a phone may have them turned off.
  if (Platform.OS !== 'web') haptic().catch(() => undefined);
}

export const triggerTapHaptic = () =>
  triggerHaptic(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light));

export function triggerOutcomeHaptic(outcome: 'success' | 'error'): void {
  const { Success, Error } = Haptics.NotificationFeedbackType;
  triggerHaptic(() => Haptics.notificationAsync(outcome === 'success' ? Success : Error));
}

export function showToast(outcome: 'success' | 'error', sentence: string): void {
  triggerOutcomeHaptic(outcome);
  AccessibilityInfo.announceForAccessibility(sentence);
  Toast.show({ type: outcome, text1: sentence, visibilityTime: outcome === 'error' ? 6000 : 2500 });
}
