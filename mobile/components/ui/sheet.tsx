import { clsx } from 'clsx';
import { useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton, type ButtonProps } from './button';
import { blockSecondTap, TapShield } from './tap-shield';
import { Text } from './text';
import { ThemeScope } from './theme-scope';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Takes most of the screen, for a list that scrolls by itself. */
  tall?: boolean;
  children?: ReactNode;
}

/** A panel over the bottom of the screen. It shows for as long as it is mounted. */
export function Sheet({ title, onClose, tall, children }: SheetProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <KeyboardAvoidingView behavior="padding" className="flex-1">
          <View className="flex-1 justify-end bg-scrim">
            <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
            <View
              className={clsx('max-h-[88%] rounded-t-sheet bg-bg', tall && 'h-[88%]')}
              style={{ paddingBottom: bottom }}
            >
              <View className="flex-row items-center gap-2 py-2 pe-2 ps-4">
                <Text role="heading" variant="headline" className="flex-1">
                  {title}
                </Text>
                <IconButton icon="close" label={t('common.close')} tone="muted" onPress={onClose} />
              </View>
              {tall ? (
                children
              ) : (
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  contentContainerClassName="gap-2 px-4 pb-4"
                >
                  {children}
                </ScrollView>
              )}
            </View>
            <TapShield />
          </View>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}

interface ConfirmProps extends SheetProps {
  text?: string;
  /** Each closes the sheet, then acts. */
  actions: Pick<ButtonProps, 'label' | 'kind' | 'onPress'>[];
}

export function ConfirmSheet({ text, actions, children, ...sheet }: ConfirmProps) {
  const { t } = useTranslation();
  // A double tap must neither confirm as the sheet opens, nor reach the page as it closes.
  useLayoutEffect(() => {
    blockSecondTap();
    return blockSecondTap;
  }, []);
  return (
    <Sheet {...sheet}>
      {text ? (
        <Text tone="muted" className="pb-2">
          {text}
        </Text>
      ) : null}
      {children}
      {actions.map(({ onPress, ...action }) => (
        <Button
          key={action.label}
          {...action}
          onPress={() => {
            sheet.onClose();
            onPress();
          }}
        />
      ))}
      <Button kind="outlined" label={t('common.notNow')} onPress={sheet.onClose} />
    </Sheet>
  );
}
