import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { DirectionSupportContext } from '@/components/ui/direction';

/** react-native-web takes a `dir` prop in place of the `direction` style, and mirrors no text. */
const browserSupport = {
  getViewProps: (dir: string) => ({ dir }) as ViewProps,
  mirrorsTextAlign: false,
};

export function BrowserDirection({ children }: { children: ReactNode }) {
  return <DirectionSupportContext value={browserSupport}>{children}</DirectionSupportContext>;
}
