import { useCallback, useEffect, useRef, useState } from 'react';
import { SECOND } from '@tanawub/shared/time';
import { logError } from '@/lib/log';
import type { ViewerHandle } from '@/lib/ports/document-viewer';
import type { ViewerCommand, ViewerState } from '@/viewer/messages';
import { useLook } from './look';

/** A multiple of four, so that each part is whole base64. */
const PART_LENGTH = 2 ** 20;
const STARTUP_TIMEOUT = 30 * SECOND;

/** Exchanges messages with the viewer page, and sends it the file that `readBase64` returns. */
export function useViewer(readBase64: () => Promise<string>, initialPage: number) {
  const background = useLook().palette.fill;
  const handle = useRef<ViewerHandle>(null);
  /** The system can restart the page, which then opens here again. */
  const currentPage = useRef(initialPage);
  const [state, setState] = useState<ViewerState>({});

  const send = useCallback(
    (command: ViewerCommand) => handle.current?.postMessage(JSON.stringify(command)),
    [],
  );

  const onMessage = useCallback(
    async (message: string) => {
      const changes = JSON.parse(message) as ViewerState;
      setState((current) => ({ ...current, ...changes }));
      currentPage.current = changes.page ?? currentPage.current;
      if (changes.phase !== 'waiting') return;
      try {
        const file = await readBase64();
        for (let offset = 0; offset < file.length; offset += PART_LENGTH)
          send({ type: 'part', base64: file.slice(offset, offset + PART_LENGTH) });
        send({ type: 'open', background, page: currentPage.current });
      } catch (error) {
        logError('read a document', error);
        setState({ phase: 'failed' });
      }
    },
    [readBase64, background, send],
  );

  const hasStarted = state.phase !== undefined;
  useEffect(() => {
    if (hasStarted) return;
    const timer = setTimeout(() => setState({ phase: 'unsupported' }), STARTUP_TIMEOUT);
    return () => clearTimeout(timer);
  }, [hasStarted]);

  return { handle, state, send, onMessage, restart: () => setState({}) };
}
