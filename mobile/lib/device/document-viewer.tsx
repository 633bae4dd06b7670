import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { WebView } from 'react-native-webview';
import type { ViewerState } from '@/viewer/messages';
import viewerPage from '@/viewer/viewer.html';
import { logError } from '../log';
import type { ViewerProps } from '../ports/document-viewer';

/** A file that exhausts the page's memory would otherwise restart it without end. */
const MAX_RESTARTS = 3;

const UNSUPPORTED_MESSAGE = JSON.stringify({ phase: 'unsupported' } satisfies ViewerState);

/** The page is handed over as text, so the web view needs no access to files. */
async function readPage() {
  const { localUri, uri } = await Asset.fromModule(viewerPage).downloadAsync();
  return { html: await new File(localUri ?? uri).text() };
}

export function DocumentViewer({ ref, title, onMessage }: ViewerProps) {
  const webView = useRef<WebView>(null);
  const [source, setSource] = useState<{ html: string }>();
  // The system may end the page's process while the app is in the background.
  const [attempt, setAttempt] = useState(0);
  const restart = () =>
    attempt < MAX_RESTARTS ? setAttempt(attempt + 1) : onMessage(UNSUPPORTED_MESSAGE);

  useImperativeHandle(ref, () => ({
    postMessage: (message) => webView.current?.postMessage(message),
  }));
  const reportLoadError = useEffectEvent((error: unknown) => {
    logError('load the viewer page', error);
    onMessage(UNSUPPORTED_MESSAGE);
  });
  useEffect(() => {
    readPage().then(setSource, (error: unknown) => reportLoadError(error));
  }, []);

  if (!source) return null;
  return (
    <WebView
      key={attempt}
      ref={webView}
      aria-label={title}
      source={source}
      // An address outside the list would be opened in the browser. Here, all are refused instead.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={restart}
      onRenderProcessGone={restart}
      textZoom={100}
    />
  );
}
