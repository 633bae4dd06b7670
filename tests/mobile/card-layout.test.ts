import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { getCodeLayout, QUIET_ZONE_SCALE } from '@/lib/cards/layout';

const usualCard = { width: 356, bandHeight: 66, holderHeight: 158, countdownHeight: 81 };

test.for([
  [640, { position: 'belowHolder', size: 232 }],
  [560, { position: 'belowHolder', size: 202 }],
  [400, { position: 'belowBand', size: 200 }],
  [240, { position: 'top', size: 190 }],
])('a visible height of %i dp gives %o', ([visibleHeight, expectedLayout]) => {
  expect(getCodeLayout({ ...usualCard, visibleHeight })).toEqual(expectedLayout);
});

test('the code and its quiet zone fit in the visible area for any measurements', () => {
  const anyMeasurements = fc.record({
    visibleHeight: fc.integer({ min: 150, max: 1200 }),
    width: fc.integer({ min: 200, max: 800 }),
    bandHeight: fc.integer({ min: 60, max: 300 }),
    holderHeight: fc.integer({ min: 150, max: 700 }),
    countdownHeight: fc.integer({ min: 0, max: 200 }),
  });
  fc.assert(
    fc.property(anyMeasurements, (measurements) => {
      const { bandHeight, holderHeight, visibleHeight, width } = measurements;
      const { position, size } = getCodeLayout(measurements);
      const offset = { top: 0, belowBand: bandHeight, belowHolder: bandHeight + holderHeight }[
        position
      ];
      expect(size * QUIET_ZONE_SCALE).toBeLessThan(Math.min(visibleHeight - offset, width) + 0.01);
    }),
    { seed: 1 },
  );
});
