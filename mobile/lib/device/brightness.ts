import type * as Expo from 'expo-brightness';
import { logError } from '../log';
import type { Brightness } from '../ports/brightness';

type BrightnessModule = Pick<
  typeof Expo,
  'getBrightnessAsync' | 'setBrightnessAsync' | 'restoreSystemBrightnessAsync'
>;

export function createBrightnessAdapter(
  expo: BrightnessModule,
  platform: 'ios' | 'android',
): Brightness {
  let before: number | undefined;
  let last = Promise.resolve();
  // In turn, or a quick restore could overtake its raise and leave the screen at full.
  const inTurn = (step: () => Promise<void>) => () =>
    (last = last.then(step).catch((error: unknown) => logError('set the brightness', error)));

  return {
    raise: inTurn(async () => {
      before ??= await expo.getBrightnessAsync();
      await expo.setBrightnessAsync(1);
    }),
    restore: inTurn(async () => {
      if (before === undefined) return;
      // The library's own restore does nothing on iOS.
      await (platform === 'ios'
        ? expo.setBrightnessAsync(before)
        : expo.restoreSystemBrightnessAsync());
      before = undefined;
    }),
  };
}
