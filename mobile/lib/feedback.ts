import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { logError } from './log';

function triggerHaptic(haptic: () => Promise<void>): void {
  haptic().catch((error: unknown) => logError('trigger a haptic', error));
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
