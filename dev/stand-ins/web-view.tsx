import { Asset } from 'expo-asset';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import type { ViewerProps } from '@/lib/ports/document-viewer';
import viewerPage from '@/viewer/viewer.html';

/** What react-native-webview puts into every page. */
const bridge = `<script>window.ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, '*') }</script>`;

/** The viewer page that ships, in a frame. */
export function FrameViewer({ ref, title, onMessage }: ViewerProps) {
  const frame = useRef<HTMLIFrameElement>(null);
  const [page, setPage] = useState<string>();

  useImperativeHandle(ref, () => ({
    postMessage: (message) => frame.current?.contentWindow?.postMessage(message, '*'),
  }));

  useEffect(() => {
    void fetch(Asset.fromModule(viewerPage).uri)
      .then((answer) => answer.text())
      .then(setPage);
  }, []);

  useEffect(() => {
    const receive = ({ source, data }: MessageEvent<string>) =>
      source === frame.current?.contentWindow && onMessage(data);
    addEventListener('message', receive);
    return () => removeEventListener('message', receive);
  }, [onMessage]);

  return page ? (
    <iframe
      ref={frame}
      title={title}
      srcDoc={page + bridge}
      sandbox="allow-scripts"
      style={{ flex: 1, border: 0 }}
    />
  ) : null;
}
