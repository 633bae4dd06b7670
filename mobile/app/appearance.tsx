import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { ThemeScope } from '@/components/ui/theme-scope';
import { LookContext, lookOf } from '@/hooks/look';
import { useRuntime } from '@/hooks/runtime';
import { selectLocale, setLocale } from '@/lib/i18n';

/** Applies the language, direction and theme that the settings, or else the device, ask for. */
export function Appearance({ children }: { children: ReactNode }) {
  const { settings, ports } = useRuntime();
  const { i18n } = useTranslation();
  const { locale: chosenLocale, theme } = useStore(settings);
  const deviceLocale = selectLocale(useLocales().map((device) => device.languageCode));
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const locale = chosenLocale ?? deviceLocale;
  const scheme = theme === 'system' ? deviceScheme : theme;
  const look = useMemo(() => lookOf(scheme, locale), [scheme, locale]);
  const { direction } = look;

  useLayoutEffect(() => setLocale(locale), [locale]);

  useLayoutEffect(() => {
    const askedBefore = settings.getState().direction === direction;
    settings.setState({ direction });
    ports.setDirection(direction, !askedBefore);
  }, [direction, settings, ports]);

  if (!i18n.language) return null;
  return (
    <LookContext value={look}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeScope>{children}</ThemeScope>
    </LookContext>
  );
}
