import { vars } from 'nativewind';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { colorVariable } from '@/constants/palette';
import { useLook } from '@/hooks/look';
import { Direction } from './direction';

/** Gives the colour classes their values. The root has one, and so must each modal. */
export function ThemeScope({ children }: { children: ReactNode }) {
  const { palette, direction } = useLook();
  const colors = useMemo(
    () =>
      vars(
        Object.fromEntries(
          Object.entries(palette).map(([tone, color]) => [colorVariable(tone), color]),
        ),
      ),
    [palette],
  );
  return (
    <Direction of={direction} className="flex-1">
      <View className="flex-1" style={colors}>
        {children}
      </View>
    </Direction>
  );
}
