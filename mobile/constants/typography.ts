import type { TextStyle } from 'react-native';

export const fontFamilies = {
  regular: 'IBMPlexSansArabic_400Regular',
  medium: 'IBMPlexSansArabic_500Medium',
  bold: 'IBMPlexSansArabic_700Bold',
};

export type Weight = keyof typeof fontFamilies;

interface Style {
  /** Font size and line height. */
  latin: [number, number];
  arabic: [number, number];
  weight: Weight;
  tracking?: number;
}

const styles = {
  display: { latin: [32, 40], arabic: [32, 48], weight: 'bold', tracking: -0.5 },
  title: { latin: [22, 28], arabic: [22, 34], weight: 'bold', tracking: -0.2 },
  headline: { latin: [17, 24], arabic: [18, 28], weight: 'bold' },
  body: { latin: [15, 22], arabic: [16, 24], weight: 'regular' },
  small: { latin: [13, 18], arabic: [14, 22], weight: 'regular' },
  caption: { latin: [12, 16], arabic: [13, 20], weight: 'medium' },
  eyebrow: { latin: [11, 16], arabic: [13, 20], weight: 'bold', tracking: 1 },
  tab: { latin: [11, 16], arabic: [12, 18], weight: 'medium' },
} satisfies Record<string, Style>;

export type Variant = keyof typeof styles;

export function typeStyle(variant: Variant, arabic: boolean, weight?: Weight): TextStyle {
  const style: Style = styles[variant];
  const [fontSize, lineHeight] = arabic ? style.arabic : style.latin;
  return {
    fontFamily: fontFamilies[weight ?? style.weight],
    fontSize,
    lineHeight,
    // Tracking breaks the joins of Arabic letters.
    letterSpacing: arabic ? 0 : (style.tracking ?? 0),
    textTransform: variant === 'eyebrow' ? 'uppercase' : 'none',
  };
}
