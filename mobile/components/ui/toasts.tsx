import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Icon, type IconName } from './icon';
import { Text } from './text';

function Message({ text, icon, ground }: { text?: string; icon: IconName; ground: string }) {
  return (
    <View
      role="alert"
      className={`mx-14 min-h-11 flex-row items-center gap-2 rounded-control px-3.5 py-2 ${ground}`}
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
    isVisible && <Message text={text1} icon="checkmark-circle" ground="bg-valid" />,
  error: ({ text1, isVisible }) =>
    isVisible && <Message text={text1} icon="alert-circle" ground="bg-invalid" />,
};

/** Toasts sit between the bar's two buttons, which stay within reach. */
export function Toasts() {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + 4} />;
}
