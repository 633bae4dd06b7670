import type { FindDirection } from './messages';

/** The controls of a displayed file. An image has neither pages nor text. */
export interface FileView {
  zoom(factor: number): void;
  fitWidth(): void;
  goToPage?(page: number): void;
  find?(query: string, direction?: FindDirection): void;
}
