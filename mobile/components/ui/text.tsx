import { Platform, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { Tone } from '@/constants/palette';
import { typeStyle, type Variant, type Weight } from '@/constants/typography';
import { useLook } from '@/hooks/look';
import { isArabic } from '@/lib/names';

export interface TextProps extends NativeTextProps {
  variant?: Variant;
  weight?: Weight;
  tone?: Tone;
  align?: 'start' | 'center' | 'end';
  /** For text in another script than the app's language. */
  direction?: 'ltr' | 'rtl';
}

/** A phone swaps `left` and `right` in a right-to-left layout. A browser does not. */
export function textAlignOf(align: TextProps['align'], text: 'ltr' | 'rtl', layout: 'ltr' | 'rtl') {
  if (align === 'center') return 'center';
  const onTheRight = (align === 'end') !== (text === 'rtl');
  const swapped = Platform.OS !== 'web' && layout === 'rtl';
  return onTheRight !== swapped ? 'right' : 'left';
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
          textAlign: textAlignOf(align, writingDirection, look.direction),
        },
        style,
      ]}
    />
  );
}

/** A passage that someone wrote, set in the direction of its own script. */
export function Passage({ children, ...props }: TextProps & { children: string }) {
  return (
    <Text {...props} direction={isArabic(children) ? 'rtl' : 'ltr'}>
      {children}
    </Text>
  );
}
