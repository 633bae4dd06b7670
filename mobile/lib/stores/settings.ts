import type { Locale } from '@tanawub/shared/fields';

export const themes = ['system', 'light', 'dark'] as const;

interface Settings {
  /** Null follows the device. */
  locale: Locale | null;
  theme: (typeof themes)[number];
  /** The direction last asked of the phone. Asking for it again never restarts the app. */
  direction: 'ltr' | 'rtl' | null;
}

export const defaultSettings: Settings = { locale: null, theme: 'system', direction: null };
