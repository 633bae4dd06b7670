import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Slot } from '@tanawub/shared/roster';
import { useDateFormatter } from '@/hooks/time';
import { Hours } from '../roster/hours';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

/** The keys are phrases of `swaps`. */
const panelKinds = {
  give: { icon: 'arrow-up', isTaken: false },
  gave: { icon: 'arrow-up', isTaken: false },
  take: { icon: 'arrow-down', isTaken: true },
  took: { icon: 'arrow-down', isTaken: true },
  yourShift: { icon: null, isTaken: false },
  theirShift: { icon: null, isTaken: false },
  stillYours: { icon: null, isTaken: false },
  reassigned: { icon: null, isTaken: false },
} as const;

export type PanelKind = keyof typeof panelKinds;

function PanelLabel({ kind }: { kind: PanelKind }) {
  const { t } = useTranslation();
  const { icon, isTaken } = panelKinds[kind];
  const tone = isTaken ? 'primaryText' : 'muted';
  return (
    <View className="flex-row items-center gap-1 pb-0.5">
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <Text variant="eyebrow" tone={tone} className="shrink">
        {t(`swaps.${kind}`)}
      </Text>
    </View>
  );
}

function ShiftPanel({ kind, shift, isWide }: { kind: PanelKind; shift: Slot; isWide: boolean }) {
  const formatter = useDateFormatter();
  return (
    <View
      className={clsx(
        'flex-1 rounded-tile px-3 py-2.5',
        panelKinds[kind].isTaken ? 'bg-primary-soft' : 'bg-fill',
        isWide && 'flex-row items-center justify-between gap-3',
      )}
    >
      <View className="shrink">
        <PanelLabel kind={kind} />
        <Text weight="bold">{formatter.day(shift.date, 'short')}</Text>
      </View>
      <View className={isWide ? 'max-w-[60%] items-end' : 'items-start'}>
        <Hours of={shift} variant="small" className="max-w-full" />
        <Text variant="small" tone="muted" align={isWide ? 'end' : 'start'} className="max-w-full">
          {shift.location}
        </Text>
      </View>
    </View>
  );
}

export interface ExchangeProps {
  gives?: Slot | null;
  takes?: Slot | null;
  giveKind?: PanelKind;
  takeKind?: PanelKind;
}

/** What the viewer gives and takes. */
export function Exchange({ gives, takes, giveKind = 'give', takeKind = 'take' }: ExchangeProps) {
  return (
    <View className="flex-row gap-2">
      {gives && <ShiftPanel kind={giveKind} shift={gives} isWide={!takes} />}
      {takes && <ShiftPanel kind={takeKind} shift={takes} isWide={!gives} />}
    </View>
  );
}

/** The heading of the screens that request or offer `shift`. */
export function GivenShiftCard({ shift }: { shift: Slot }) {
  const formatter = useDateFormatter();
  return (
    <Card stripe="yours" className="flex-row items-center justify-between gap-3 px-4 py-3">
      <View className="shrink">
        <PanelLabel kind="give" />
        <Text variant="headline">{formatter.day(shift.date, 'heading')}</Text>
      </View>
      <View className="max-w-[55%] items-end">
        <Hours of={shift} className="max-w-full" />
        <Text variant="small" tone="muted" align="end" className="max-w-full">
          {shift.location}
        </Text>
      </View>
    </Card>
  );
}
