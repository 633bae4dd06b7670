import { useEffect, useState } from 'react';
import { SECOND } from '@tanawub/shared/time';
import { logError } from '@/lib/log';
import type { Ports } from '@/lib/ports';
import { runtimeFor, type Runtime } from '@/lib/runtime';
import { sleep } from '@/lib/sleep';

const MAX_ATTEMPTS = 3;
const RETRY_DELAY = SECOND / 2;

/** Returns undefined if every attempt fails. The keychain can be briefly locked at launch. */
async function startWithRetries(ports: Ports): Promise<Runtime | undefined> {
  for (let attempt = 1; attempt <= MAX_ATTEMPTS; attempt++) {
    try {
      return await runtimeFor(ports);
    } catch (error) {
      logError(`start, attempt=${attempt}`, error);
      await sleep(RETRY_DELAY);
    }
  }
  return undefined;
}

export function useStartup(ports: Ports) {
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<{ runtime?: Runtime; retryCount: number }>();

  useEffect(() => {
    void startWithRetries(ports).then((runtime) => setResult({ runtime, retryCount }));
  }, [ports, retryCount]);

  return {
    runtime: result?.runtime,
    isStarting: result === undefined,
    isRetrying: result?.retryCount !== retryCount,
    retry: () => setRetryCount(retryCount + 1),
  };
}
