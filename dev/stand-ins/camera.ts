import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import reader from 'zxing-wasm/reader/zxing_reader.wasm';
import { tabStore } from './tab-storage';

const SIDE = 640;

/** A video of whichever member card another tab is showing. */
function filmOtherTabs(tabs: BroadcastChannel): MediaStream {
  const canvas = Object.assign(document.createElement('canvas'), { width: SIDE, height: SIDE });
  const film = canvas.getContext('2d') as CanvasRenderingContext2D;
  const stream = canvas.captureStream();
  const code = new Image();
  const receive = ({ data }: MessageEvent<string>) =>
    data && (code.src = `data:image/svg+xml,${encodeURIComponent(data)}`);
  tabs.addEventListener('message', receive);

  const timer = setInterval(() => {
    if (!stream.active) {
      clearInterval(timer);
      tabs.removeEventListener('message', receive);
    }
    film.fillStyle = code.naturalWidth ? 'white' : 'dimgray';
    film.fillRect(0, 0, SIDE, SIDE);
    if (code.naturalWidth) film.drawImage(code, 228, 228, 185, 185);
    tabs.postMessage('');
  }, 250);
  return stream;
}

/** Lets the real scanner work in a browser, with no download and, if need be, no camera. */
export function prepareCamera() {
  const store = tabStore('camera', { filmsOtherTabs: false });
  const tabs = new BroadcastChannel('member-card');
  const { mediaDevices } = navigator;
  const realCamera = mediaDevices.getUserMedia.bind(mediaDevices);

  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(reader).uri } });

  mediaDevices.getUserMedia = async (constraints) => {
    const hasCamera = (await mediaDevices.enumerateDevices()).some(
      ({ kind }) => kind === 'videoinput',
    );
    return hasCamera && !store.getState().filmsOtherTabs
      ? realCamera(constraints)
      : filmOtherTabs(tabs);
  };

  // An empty message asks for the card on show.
  tabs.addEventListener('message', ({ data }) => {
    const shown = document.querySelector('[data-testid=card-code]:not([aria-hidden=true] *) svg');
    if (!data && shown) tabs.postMessage(new XMLSerializer().serializeToString(shown));
  });
  return store;
}
