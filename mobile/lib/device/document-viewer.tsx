import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { WebView } from 'react-native-webview';
import type { ViewerState } from '@/viewer/messages';
import viewerPage from '@/viewer/viewer.html';
import type { ViewerProps } from '../ports/document-viewer';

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
  const restart = () => setAttempt(attempt + 1);

  useImperativeHandle(ref, () => ({
    postMessage: (message) => webView.current?.postMessage(message),
  }));
  useEffect(() => {
    readPage().then(setSource, () =>
      onMessage(JSON.stringify({ phase: 'failed' } satisfies ViewerState)),
    );
  }, [onMessage]);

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
