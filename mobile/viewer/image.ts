import type { FileView } from './file-view';

const MAX_SCALE = 8;

export async function showImage(file: Blob, container: HTMLDivElement): Promise<FileView> {
  const image = Object.assign(new Image(), { src: URL.createObjectURL(file), alt: '' });
  await image.decode();
  container.replaceChildren(image);

  let scale = 1;
  function setScale(value: number) {
    scale = Math.min(MAX_SCALE, Math.max(1, value));
    image.style.width = `${scale * 100}%`;
  }
  return { zoom: (factor) => setScale(scale * factor), fitWidth: () => setScale(1) };
}
