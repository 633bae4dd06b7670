import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConnectionBanner } from './banner';
import { IconButton } from './button';
import { TapShield } from './tap-shield';
import { Text, type TextProps } from './text';
import { useToastOffset } from './toasts';

/** Keeps a screen clear of the status bar and the keyboard, and says when it is offline. */
export function Page({ children }: { children: ReactNode }) {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-bg" style={{ paddingTop: top }}>
      <ConnectionBanner />
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        {children}
      </KeyboardAvoidingView>
      <TapShield />
    </View>
  );
}

export interface StackPageProps {
  title?: string;
  /** Shows a cross in place of the back arrow. */
  modal?: boolean;
  /** Replaces leaving the screen, for a screen with steps. */
  onBack?: () => void;
  /** A button at the end of the bar. */
  action?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen pushed over the tabs. */
export function StackPage({ title, modal, onBack, action, footer, children }: StackPageProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  useToastOffset(footer ? footerHeight : 0);
  return (
    <Page>
      <View className="min-h-12 flex-row items-center px-1">
        <IconButton
          icon={modal ? 'close' : 'chevron-back'}
          label={t(modal ? 'common.close' : 'common.back')}
          onPress={onBack ?? navigation.goBack}
        />
        <View className="flex-1">
          {title ? (
            <Text role="heading" variant="headline" align="center" numberOfLines={2}>
              {title}
            </Text>
          ) : null}
        </View>
        <View className="min-w-11">{action}</View>
      </View>
      <View className="flex-1">{children}</View>
      <View
        className={footer ? 'border-t border-border bg-surface' : 'bg-bg'}
        style={{ paddingBottom: bottom }}
      >
        {footer ? (
          <View
            className="gap-2 px-4 py-3"
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </View>
        ) : null}
      </View>
    </Page>
  );
}

/** Content that scrolls as one, within the page's gutter. */
export function Scroll({ ref, children }: { ref?: Ref<ScrollView>; children: ReactNode }) {
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="px-4 pb-5 pt-1"
    >
      {children}
    </ScrollView>
  );
}

interface LargeTitleProps {
  title: string;
  subtitle?: string;
  titleProps?: TextProps;
}

export function LargeTitle({ title, subtitle, titleProps }: LargeTitleProps) {
  return (
    <View className="shrink pb-4">
      <Text role="heading" variant="display" {...titleProps}>
        {title}
      </Text>
      {subtitle ? <Text tone="muted">{subtitle}</Text> : null}
    </View>
  );
}

/** For a screen whose top is dark in both themes. */
export const LightStatusBar = () => (useIsFocused() ? <StatusBar style="light" /> : null);
