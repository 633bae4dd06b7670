import { createContext, use } from 'react';
import { View, type ViewProps } from 'react-native';
import type { TextDirection } from '@/lib/text-direction';

/** How the renderer handles direction. The default is React Native's on a phone. */
export const DirectionSupportContext = createContext({
  getViewProps: (direction: TextDirection): ViewProps => ({ style: { direction } }),
  /** Whether `textAlign: 'left'` means right inside a right-to-left view. */
  mirrorsTextAlign: true,
});

/** Lays its children out in a direction, whatever the language's. */
export function Direction({ of, style, ...props }: ViewProps & { of: TextDirection }) {
  const directionProps = use(DirectionSupportContext).getViewProps(of);
  return <View {...props} {...directionProps} style={[directionProps.style, style]} />;
}
