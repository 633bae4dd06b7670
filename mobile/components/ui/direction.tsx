import { Platform, View, type ViewProps } from 'react-native';

/** Lays its children out in a direction, whatever the language's. */
export function Direction({ of, style, ...props }: ViewProps & { of: 'ltr' | 'rtl' }) {
  if (Platform.OS === 'web') return <View {...props} {...{ dir: of }} style={style} />;
  return <View {...props} style={[{ direction: of }, style]} />;
}
