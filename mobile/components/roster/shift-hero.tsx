import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { Slot } from '@tanawub/shared/roster';
import { getDuration, endsNextDay, hasEnded, hasStarted } from '@tanawub/shared/shift-rules';
import { leftToRight } from '@tanawub/shared/spelling';
import { plusDays } from '@tanawub/shared/time';
import { useLook } from '@/hooks/look';
import { useNow, useDateFormatter } from '@/hooks/time';
import { HeroCard } from '../ui/card';
import { Chip, type Tint } from '../ui/chip';
import { Direction } from '../ui/direction';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { getPeriodIcon } from './hours';

export function Countdown({ shift, tint }: { shift: Slot; tint: Tint }) {
  const { t } = useTranslation();
  const words = useDateFormatter();
  const now = useNow();
  const label = hasStarted(shift, now)
    ? t(hasEnded(shift, now) ? 'roster.ended' : 'roster.running')
    : words.countdown(Date.parse(shift.startsAt) - now);
  return <Chip tint={tint} icon={tint === 'hero' ? 'time-outline' : undefined} label={label} />;
}

function Timeline({ shift }: { shift: Slot }) {
  const { heroGold, hero } = useLook().palette;
  const words = useDateFormatter();
  const lastDay = plusDays(shift.date, endsNextDay(shift) ? 1 : 0);
  const captions = [
    words.day(shift.date, 'short'),
    words.length(getDuration(shift)),
    words.day(lastDay, 'short'),
  ];

  return (
    <Direction of="ltr" className="px-4 pb-3">
      <View className="flex-row items-center gap-2">
        <Text variant="display" tone="onHero" direction="ltr">
          {shift.start}
        </Text>
        <View aria-hidden className="h-10 flex-1 items-center justify-end">
          <View className="absolute inset-0">
            <Svg width="100%" height={40} viewBox="0 0 104 40">
              <Path
                d="M5 29Q52 -9 99 29"
                fill="none"
                stroke={heroGold}
                strokeWidth={1.6}
                strokeLinecap="round"
                strokeDasharray="0.5 5"
              />
              <Circle cx={5} cy={29} r={3.5} fill={heroGold} />
              <Circle cx={99} cy={29} r={3} fill={hero} stroke={heroGold} strokeWidth={1.5} />
            </Svg>
          </View>
          <Icon name={getPeriodIcon(shift)} size={18} tone="heroGold" />
        </View>
        <View className="flex-row gap-0.5">
          <Text variant="display" tone="onHero" direction="ltr">
            {shift.end}
          </Text>
          {endsNextDay(shift) && (
            <Text variant="small" weight="bold" tone="heroGold" direction="ltr" className="pt-1">
              {leftToRight('+1')}
            </Text>
          )}
        </View>
      </View>
      <View className="flex-row justify-between gap-2">
        {captions.map((caption, index) => (
          <Text
            key={index}
            variant="small"
            tone="heroMuted"
            align="center"
            className={index === 1 && endsNextDay(shift) ? 'shrink pe-5' : 'shrink'}
          >
            {caption}
          </Text>
        ))}
      </View>
    </Direction>
  );
}

interface Props {
  shift: Slot;
  eyebrow: string;
  /** Ends the footer, after the location. */
  trailing: ReactNode;
}

export function ShiftHero({ shift, eyebrow, trailing }: Props) {
  return (
    <HeroCard>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 px-4 pb-1.5 pt-3">
        <Text variant="eyebrow" tone="heroGold">
          {eyebrow}
        </Text>
        <Countdown shift={shift} tint="hero" />
      </View>
      <Timeline shift={shift} />
      <View className="min-h-11 flex-row items-center gap-2 bg-hero-raised px-4 py-1.5">
        <Icon name="location-outline" size={16} tone="heroMuted" />
        <Text weight="medium" tone="onHero" className="shrink grow">
          {shift.location}
        </Text>
        {trailing}
      </View>
    </HeroCard>
  );
}
