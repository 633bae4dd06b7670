import { toByteArray } from 'base64-js';
import type { FileView } from './file-view';
import { showImage } from './image';
import type { ViewerCommand, ViewerState } from './messages';
import { showPdf } from './pdf';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(message: string): void };
    /** Read by the startup check in build.cjs. */
    isViewerStarted?: boolean;
  }
}

const container = document.querySelector('div') as HTMLDivElement;
const parts: Uint8Array<ArrayBuffer>[] = [];
let view: FileView | undefined;

const postState = (state: ViewerState) =>
  window.ReactNativeWebView.postMessage(JSON.stringify(state));

async function openFile(page: number): Promise<void> {
  const isJpeg = parts[0]?.[0] === 0xff && parts[0][1] === 0xd8;
  const file = new Blob(parts.splice(0));
  view = await (isJpeg ? showImage(file, container) : showPdf(file, container, page, postState));
  postState({ phase: 'shown' });
}

async function runCommand(command: ViewerCommand): Promise<void> {
  switch (command.type) {
    case 'part':
      parts.push(new Uint8Array(toByteArray(command.base64)));
      return;
    case 'open':
      container.style.background = command.background;
      return openFile(command.page);
    case 'find':
      return view?.find?.(command.query, command.direction);
    case 'zoom':
      return view?.zoom(command.factor);
    case 'fitWidth':
      return view?.fitWidth();
    case 'goToPage':
      return view?.goToPage?.(command.page);
  }
}

// Android fires the event on the document, so the window only sees it while capturing.
addEventListener(
  'message',
  ({ data }) =>
    runCommand(JSON.parse(data)).catch((error: unknown) => {
      console.warn('Viewer command failed', error);
      postState({ phase: 'failed' });
    }),
  true,
);
window.isViewerStarted = true;
postState({ phase: 'waiting' });
