import { toByteArray } from 'base64-js';
import type { ViewerCommand, ViewerState } from './messages';
import { showPdf } from './pdf';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(message: string): void };
  }
}

interface Shown {
  zoom(factor: number): void;
  find?(query: string, step?: 'next' | 'previous'): void;
}

const container = document.querySelector('div') as HTMLDivElement;
const parts: Uint8Array<ArrayBuffer>[] = [];
let shown: Shown | undefined;

const tell = (state: ViewerState) => window.ReactNativeWebView.postMessage(JSON.stringify(state));

async function showImage(file: Blob): Promise<Shown> {
  const image = Object.assign(new Image(), { src: URL.createObjectURL(file), alt: '' });
  let width = 100;
  await image.decode();
  container.replaceChildren(image);
  return {
    zoom(factor) {
      width = Math.min(800, Math.max(100, width * factor));
      image.style.width = `${width}%`;
    },
  };
}

async function obey(command: ViewerCommand) {
  if (command.type === 'part') parts.push(new Uint8Array(toByteArray(command.base64)));
  if (command.type === 'find') shown?.find?.(command.query, command.step);
  if (command.type === 'zoom') shown?.zoom(command.factor);
  if (command.type === 'open') {
    const file = new Blob(parts.splice(0), { type: command.mime });
    container.style.background = command.ground;
    shown = await (file.type === 'application/pdf'
      ? showPdf(file, container, tell)
      : showImage(file));
    tell({ phase: 'shown' });
  }
}

// Android fires the event on the document, so the window only sees it while capturing.
addEventListener(
  'message',
  ({ data }) => void obey(JSON.parse(data)).catch(() => tell({ phase: 'failed' })),
  true,
);
tell({ phase: 'waiting' });
