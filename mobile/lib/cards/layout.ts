const MAX_CODE_SIZE = 232;
const MIN_CODE_SIZE = 168;

/** The side of the code with its quiet zone, relative to the side of the code. */
export const QUIET_ZONE_SCALE = 1.26;

/** The measured sizes of the card's parts, in dp. */
export interface CardMeasurements {
  /** From the top of the card to the tab bar. */
  visibleHeight: number;
  width: number;
  bandHeight: number;
  holderHeight: number;
  countdownHeight: number;
}

export interface CodeLayout {
  position: 'belowHolder' | 'belowBand' | 'top';
  size: number;
}

/**
 * Places the QR code so that all of it is visible without scrolling. It shrinks first, to keep the
 * countdown visible too, and moves above the holder or the band only if it still does not fit.
 */
export function getCodeLayout(measurements: CardMeasurements): CodeLayout {
  const { visibleHeight, width, bandHeight, holderHeight, countdownHeight } = measurements;
  const getLargestSize = (height: number) =>
    Math.floor(Math.min(MAX_CODE_SIZE, Math.min(height, width) / QUIET_ZONE_SCALE));

  const freeHeights = [
    ['belowHolder', visibleHeight - bandHeight - holderHeight],
    ['belowBand', visibleHeight - bandHeight],
  ] as const;
  for (const [position, freeHeight] of freeHeights) {
    if (getLargestSize(freeHeight) < MIN_CODE_SIZE) continue;
    const size = Math.max(MIN_CODE_SIZE, getLargestSize(freeHeight - countdownHeight));
    return { position, size };
  }
  return { position: 'top', size: getLargestSize(visibleHeight) };
}
