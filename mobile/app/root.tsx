import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Toasts } from '@/components/ui/toasts';
import { fontFiles } from '@/constants/fonts';
import { RuntimeContext } from '@/hooks/runtime';
import { useStartup } from '@/hooks/startup';
import type { Ports } from '@/lib/ports';
import '../global.css';
import { Appearance, AppearanceProvider } from './appearance';
import { CrashBoundary } from './crash-boundary';
import { Navigation } from './navigation';
import { StartupFailure } from './startup-failure';

export function Root({ ports }: { ports: Ports }) {
  const { runtime, isStarting, isRetrying, retry } = useStartup(ports);
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  if (isStarting || !(fontsLoaded || fontError)) return null;
  if (!runtime) {
    return (
      <AppearanceProvider>
        <StartupFailure isRetrying={isRetrying} onRetry={retry} />
      </AppearanceProvider>
    );
  }

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queries}>
        <SafeAreaProvider>
          <Appearance>
            <CrashBoundary>
              <Navigation />
            </CrashBoundary>
            <Toasts />
          </Appearance>
        </SafeAreaProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
