import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Icon, type IconName } from './icon';
import { Text } from './text';

/** Height in dp that clears the tab bar, or the button in a page's footer. */
const BOTTOM_OFFSET = 84;

function Message({
  text,
  icon,
  background,
}: {
  text?: string;
  icon: IconName;
  background: string;
}) {
  return (
    <View
      role="alert"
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
  return (
    <Toast
      config={config}
      position="bottom"
      bottomOffset={useSafeAreaInsets().bottom + BOTTOM_OFFSET}
    />
  );
}
