import { clsx } from 'clsx';
import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { Platform, Pressable, TextInput, type TextInputProps } from 'react-native';
import { typeStyle } from '@/constants/typography';
import { useLook } from '@/hooks/look';
import { getTextDirection } from '@/lib/text-direction';

export type InputProps = TextInputProps & { ref?: Ref<Pick<TextInput, 'focus'>> };

/** A TextInput with the app's font. Its writing direction follows the script of `value`. */
export function BareInput({ ref, className, onFocus, onBlur, ...props }: InputProps) {
  const { palette, direction, scheme } = useLook();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const focusInput = () => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  const isRtlLayout = direction === 'rtl';
  const isRtlText = props.value ? getTextDirection(props.value) === 'rtl' : isRtlLayout;
  const { lineHeight, ...fontStyle } = typeStyle('body', isRtlLayout);

  const input = (
    <TextInput
      placeholderTextColor={palette.muted}
      keyboardAppearance={scheme}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      maxFontSizeMultiplier={2}
      {...props}
      ref={inputRef}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      className={clsx('min-w-0 web:outline-none', className)}
      style={[
        fontStyle,
        // On iOS, lineHeight shifts the text of a single-line input off centre.
        props.multiline && { lineHeight },
        {
          color: palette.text,
          writingDirection: isRtlText ? 'rtl' : 'ltr',
          textAlign: (props.multiline ? isRtlText : isRtlLayout) ? 'right' : 'left',
        },
      ]}
    />
  );

  // On Android, a right-aligned single-line input captures drags, so its form cannot scroll.
  const capturesDrags = Platform.OS === 'android' && isRtlLayout && !props.multiline;
  if (!capturesDrags) return input;
  return (
    <Pressable
      accessible={false}
      pointerEvents={isFocused ? 'auto' : 'box-only'}
      onPress={focusInput}
      className="flex-1 flex-row"
    >
      {input}
    </Pressable>
  );
}
