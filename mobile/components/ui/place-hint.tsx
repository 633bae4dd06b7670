import { useLook } from '@/hooks/look';
import { embedText } from '@/lib/text-direction';
import { Hint } from './notice';

/** A place that an officer typed, in any language. */
export function PlaceHint({ place }: { place: string }) {
  return <Hint icon="location-outline" text={embedText(place, useLook().direction)} />;
}
