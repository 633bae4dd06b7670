import { use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { Locale } from '@tanawub/shared/fields';
import type { Tone } from '@/constants/palette';
import { typeStyle, type Variant, type Weight } from '@/constants/typography';
import { useLook } from '@/hooks/look';
import { formatBidiText, getTextDirection } from '@/lib/text-direction';
import { DirectionSupportContext } from './direction';

export interface TextProps extends NativeTextProps {
  variant?: Variant;
  weight?: Weight;
  tone?: Tone;
  align?: 'start' | 'center' | 'end';
  /** For text in another script than the app's language. */
  direction?: 'ltr' | 'rtl';
}

/** `isMirrored` is true where the renderer swaps `left` and `right`. */
export function getTextAlign(align: TextProps['align'], text: 'ltr' | 'rtl', isMirrored: boolean) {
  if (align === 'center') return 'center';
  const onTheRight = (align === 'end') !== (text === 'rtl');
  return onTheRight !== isMirrored ? 'right' : 'left';
}

export function Text({
  variant = 'body',
  weight,
  tone = 'text',
  align,
  direction,
  style,
  ...props
}: TextProps) {
  const look = useLook();
  const isMirrored = use(DirectionSupportContext).mirrorsTextAlign && look.direction === 'rtl';
  const writingDirection = direction ?? look.direction;
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'display' || variant === 'tab' ? 1.2 : 2}
      {...props}
      style={[
        typeStyle(variant, writingDirection === 'rtl', weight),
        {
          color: look.palette[tone],
          writingDirection,
          textAlign: getTextAlign(align, writingDirection, isMirrored),
        },
        style,
      ]}
    />
  );
}

/** User-written text, in its own direction. `language` is the one that it was entered under. */
export function Passage({
  children,
  language,
  ...props
}: TextProps & { children: string; language?: Locale }) {
  const direction = getTextDirection(children, language) ?? 'ltr';
  return (
    <Text {...props} direction={direction}>
      {formatBidiText(children, direction)}
    </Text>
  );
}
