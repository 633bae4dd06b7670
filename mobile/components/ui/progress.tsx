import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { Tone } from '@/constants/palette';
import { useLook } from '@/hooks/look';
import { Text } from './text';

export const percent = (share: number) => String(Math.round(share * 100));

export function Bar({ share, tone = 'primary' }: { share: number; tone?: Tone }) {
  const { palette } = useLook();
  return (
    <View className="h-1 overflow-hidden rounded-full bg-fill">
      <View
        className="h-1 rounded-full"
        style={{ width: `${share * 100}%`, backgroundColor: palette[tone] }}
      />
    </View>
  );
}

export function UploadProgress({ share }: { share?: number }) {
  const { t } = useTranslation();
  if (share === undefined) return null;
  return (
    <View className="gap-1">
      <Text variant="small" tone="muted">
        {t('common.uploading', { percent: percent(share) })}
      </Text>
      <Bar share={share} />
    </View>
  );
}

interface RingProps {
  share: number;
  size: number;
  stroke: number;
  tone: Tone;
  track: Tone;
  children?: ReactNode;
}

export function Ring({ share, size, stroke, tone, track, children }: RingProps) {
  const { palette } = useLook();
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - stroke) / 2,
    strokeWidth: stroke,
    fill: 'none',
  };
  const length = 2 * Math.PI * circle.r;
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <View className="absolute inset-0 -rotate-90">
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={palette[track]} />
          <Circle
            {...circle}
            stroke={palette[tone]}
            strokeLinecap="round"
            strokeDasharray={[share * length, length]}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}
