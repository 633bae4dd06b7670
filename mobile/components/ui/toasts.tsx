import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { Icon, type IconName } from './icon';
import { Text } from './text';

const TAB_BAR_HEIGHT = 56;

/** The height in dp of the focused page's footer, or 0 if it has none. */
const focusedFooterHeight = createStore(() => 0);

/** Keeps toasts above a footer of `footerHeight` dp while the calling screen is focused. */
export function useToastOffset(footerHeight: number): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    focusedFooterHeight.setState(footerHeight);
    return () => focusedFooterHeight.setState(0);
  }, [isFocused, footerHeight]);
}

function Message({
  text,
  icon,
  background,
}: {
  text?: string;
  icon: IconName;
  background: string;
}) {
  const marginBottom = Math.max(useStore(focusedFooterHeight), TAB_BAR_HEIGHT);
  return (
    <View
      role="alert"
      // A toast slides in over the footer's buttons, and must not take their taps.
      style={{ marginBottom, pointerEvents: 'none' }}
      className={`mx-4 min-h-11 flex-row items-center gap-2 rounded-control px-3.5 py-2 ${background}`}
    >
      <Icon name={icon} tone="onHero" />
      <Text variant="small" weight="medium" tone="onHero" className="shrink">
        {text}
      </Text>
    </View>
  );
}

const config: ToastConfig = {
  success: ({ text1, isVisible }) =>
    isVisible && <Message text={text1} icon="checkmark-circle" background="bg-valid" />,
  error: ({ text1, isVisible }) =>
    isVisible && <Message text={text1} icon="alert-circle" background="bg-invalid" />,
};

export function Toasts() {
  return <Toast config={config} position="bottom" bottomOffset={useSafeAreaInsets().bottom + 8} />;
}
