import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import type { Locale } from '@tanawub/shared/fields';
import { ThemeScope } from '@/components/ui/theme-scope';
import { LookContext, lookOf, useLook, type Look } from '@/hooks/look';
import { useRuntime } from '@/hooks/runtime';
import { selectLocale, setLocale } from '@/lib/i18n';

interface ProviderProps {
  locale?: Locale | null;
  theme?: Look['scheme'] | 'system';
  children: ReactNode;
}

/** Provides `locale` and `theme`, which default to the device's. */
export function AppearanceProvider({
  locale: chosenLocale,
  theme = 'system',
  children,
}: ProviderProps) {
  const { i18n } = useTranslation();
  const deviceLocale = selectLocale(useLocales().map((device) => device.languageCode));
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const locale = chosenLocale ?? deviceLocale;
  const scheme = theme === 'system' ? deviceScheme : theme;
  const look = useMemo(() => lookOf(scheme, locale), [scheme, locale]);

  useLayoutEffect(() => setLocale(locale), [locale]);

  if (!i18n.language) return null;
  return (
    <LookContext value={look}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeScope>{children}</ThemeScope>
    </LookContext>
  );
}

/** Sets the direction of the native views. The stored value prevents a loop of restarts. */
function NativeDirection() {
  const { settings, ports } = useRuntime();
  const { direction } = useLook();
  useLayoutEffect(() => {
    const wasRequested = settings.getState().direction === direction;
    settings.setState({ direction });
    ports.setDirection(direction, !wasRequested);
  }, [direction, settings, ports]);
  return null;
}

/** Applies the language, direction and theme of the settings. */
export function Appearance({ children }: { children: ReactNode }) {
  const { locale, theme } = useStore(useRuntime().settings);
  return (
    <AppearanceProvider locale={locale} theme={theme}>
      <NativeDirection />
      {children}
    </AppearanceProvider>
  );
}
