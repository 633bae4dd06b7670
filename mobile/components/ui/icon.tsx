import Ionicons from '@expo/vector-icons/Ionicons';
import type { Tone } from '@/constants/palette';
import { useLook } from '@/hooks/look';

export type IconName = keyof typeof Ionicons.glyphMap;

const POINTS_ALONG_THE_LINE = /back|forward|log-out|undo|paper-plane/;
const mirrored = { transform: [{ scaleX: -1 }] };

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function Icon({ name, size = 20, tone = 'text' }: Props) {
  const { palette, direction } = useLook();
  const style = direction === 'rtl' && POINTS_ALONG_THE_LINE.test(name) ? mirrored : undefined;
  return <Ionicons aria-hidden name={name} size={size} color={palette[tone]} style={style} />;
}

export const Chevron = () => <Icon name="chevron-forward" size={16} tone="control" />;
