import { View } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

const DOUBLE_TAP_INTERVAL = 400;

const blockCount = createStore(() => 0);

/** Discards the second tap of a double tap, for an action that puts another button in its place. */
export function blockSecondTap(): void {
  blockCount.setState((count) => count + 1);
  setTimeout(() => blockCount.setState((count) => count - 1), DOUBLE_TAP_INTERVAL);
}

/** Covers its parent while `blockSecondTap` is in effect. */
export function TapShield() {
  const isActive = useStore(blockCount, (count) => count > 0);
  return isActive ? <View collapsable={false} className="absolute inset-0" /> : null;
}
