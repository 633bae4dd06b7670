import Svg, { G, Path } from 'react-native-svg';
import type { Tone } from '@/constants/palette';
import { useLook } from '@/hooks/look';

/** The app's mark: two arcs taking turns. */
export function Mark({ width, tone = 'onHero' }: { width: number; tone?: Tone }) {
  const { palette } = useLook();
  return (
    <Svg aria-hidden width={width} height={(width * 564) / 704} viewBox="160 230 704 564">
      <G fill="none" strokeWidth={116} strokeLinecap="round">
        <Path d="M218 520v-36a196 196 0 0 1 392 0v36" stroke={palette.markGold} />
        <Path d="M806 504v36a196 196 0 0 1-392 0v-36" stroke={palette[tone]} />
      </G>
    </Svg>
  );
}
