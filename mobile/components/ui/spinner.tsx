import { ActivityIndicator } from 'react-native';
import type { Tone } from '@/constants/palette';
import { useLook } from '@/hooks/look';

export function Spinner({ tone = 'primaryText' }: { tone?: Tone }) {
  return <ActivityIndicator aria-hidden color={useLook().palette[tone]} />;
}
