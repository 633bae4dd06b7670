import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SECOND } from '@tanawub/shared/time';
import { Toasts } from '@/components/ui/toasts';
import { fontFiles } from '@/constants/fonts';
import { RuntimeContext } from '@/hooks/runtime';
import type { Ports } from '@/lib/ports';
import { runtimeFor, type Runtime } from '@/lib/runtime';
import '../global.css';
import { Appearance } from './appearance';
import { CrashBoundary } from './crash-boundary';
import { Navigation } from './navigation';

/** The keychain is locked until the phone's first unlock, so starting may take several tries. */
function useStartedRuntime(ports: Ports) {
  const [runtime, setRuntime] = useState<Runtime>();
  useEffect(() => {
    let retry: ReturnType<typeof setTimeout>;
    const start = () =>
      void runtimeFor(ports).then(setRuntime, (error: unknown) => {
        console.warn('Could not start', error);
        retry = setTimeout(start, SECOND);
      });
    start();
    return () => clearTimeout(retry);
  }, [ports]);
  return runtime;
}

export function Root({ ports }: { ports: Ports }) {
  const runtime = useStartedRuntime(ports);
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  if (!runtime || !(fontsLoaded || fontError)) return null;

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
