import { createContext, use } from 'react';
import type { Locale } from '@tanawub/shared/fields';
import { palettes, type Palette } from '@/constants/palette';

export interface Look {
  scheme: 'light' | 'dark';
  palette: Palette;
  locale: Locale;
  direction: 'ltr' | 'rtl';
}

export const lookOf = (scheme: Look['scheme'], locale: Locale): Look => ({
  scheme,
  palette: palettes[scheme],
  locale,
  direction: locale === 'ar' ? 'rtl' : 'ltr',
});

export const LookContext = createContext(lookOf('light', 'fr'));

export const useLook = () => use(LookContext);
