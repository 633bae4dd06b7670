import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { Shift } from '@tanawub/shared/roster';
import type { Booking } from '@tanawub/shared/shift-rules';
import { useShiftOffer } from '@/hooks/offers';
import { useHasNote } from '@/hooks/roster';
import { useMember } from '@/hooks/runtime';
import { useDateFormatter, useToday } from '@/hooks/time';
import { joinWithDots, shortName } from '@/lib/names';
import type { RosterIndex } from '@/lib/roster';
import { UnseenChangeChip } from '../notifications/shift-change-chip';
import { Avatar, IconTile } from '../ui/avatar';
import { Card, Stripe } from '../ui/card';
import { Chip } from '../ui/chip';
import { Chevron, Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touch } from '../ui/touch';
import { DateBlock } from './date-block';
import { Hours, PeriodIcon } from './hours';

/** Below this width, the hours wrap under the name. */
const MIN_NAME_WIDTH = 126;

interface RowProps {
  shift: Shift;
  roster: RosterIndex;
  onOpen: (shift: Shift) => void;
}

/** A row of "My shifts". `held` means that it is in a pending request. */
export function OwnShiftRow({ shift, roster, held, onOpen }: RowProps & { held: boolean }) {
  const { t } = useTranslation();
  const hasNote = useHasNote(shift.id);
  const offer = useShiftOffer(shift.id);

  return (
    <Touch testID="shift-row" className="pb-2" onPress={() => onOpen(shift)}>
      <Card
        stripe={held || offer ? 'waiting' : 'yours'}
        className="min-h-16 flex-row items-center gap-2 py-2 pe-3 ps-2"
      >
        <DateBlock date={shift.date} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            <Hours of={shift} />
            <View className="grow items-start">
              <PeriodIcon of={shift} />
            </View>
            <UnseenChangeChip shiftId={shift.id} />
            {held && <Chip tint="gold" label={t('swaps.pending')} />}
            {offer && <Chip tint="gold" label={t('offers.offered')} />}
          </View>
          <Text variant="small" tone="muted">
            {joinWithDots(shift.location, shortName(roster.getName(shift.assigneeId)))}
          </Text>
        </View>
        {hasNote && (
          <View role="img" aria-label={t('roster.note')}>
            <Icon name="document-text-outline" size={16} tone="muted" />
          </View>
        )}
        <Chevron />
      </Card>
    </Touch>
  );
}

interface ServiceRowProps extends RowProps {
  /** Set for an officer's view, which marks these shifts in place of the viewer's own. */
  doubleBookings?: ReadonlySet<Booking>;
}

/** A row of "Full service" or "Manage shifts". */
export function ServiceRow({ shift, roster, doubleBookings, onOpen }: ServiceRowProps) {
  const { t } = useTranslation();
  const own = useMember()?.memberId === shift.assigneeId && !doubleBookings;
  const name = roster.getName(shift.assigneeId);
  const { fontScale } = useWindowDimensions();

  return (
    <Touch
      testID="shift-row"
      onPress={() => onOpen(shift)}
      className={clsx(
        'min-h-14 flex-row items-center gap-3 py-2 pe-2 ps-4',
        own ? 'bg-primary-soft' : 'bg-surface',
      )}
    >
      {doubleBookings?.has(shift) ? (
        <View role="img" aria-label={t('roster.doubleBooking')}>
          <IconTile icon="alert-circle" tint="red" />
        </View>
      ) : (
        <Avatar name={name} kind={own ? 'marked' : 'plain'} />
      )}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <View className="grow" style={{ flexBasis: MIN_NAME_WIDTH * fontScale }}>
          <Text weight="medium">{name}</Text>
          <Text variant="small" tone="muted">
            {own && (
              <Text variant="small" weight="bold" tone="primaryText">
                {t('roster.you')}
              </Text>
            )}
            {own && ' · '}
            {shift.location}
          </Text>
        </View>
        <View className="min-w-[134px] flex-row items-center gap-1.5">
          <PeriodIcon of={shift} />
          <Hours of={shift} />
        </View>
        {own && <UnseenChangeChip shiftId={shift.id} />}
      </View>
      {own && <Stripe kind="yours" />}
      {doubleBookings?.has(shift) && <Stripe kind="danger" />}
    </Touch>
  );
}

export function DayHeading({ day, aside, first }: { day: string; aside: string; first?: boolean }) {
  const { t } = useTranslation();
  const words = useDateFormatter();
  const today = useToday();
  return (
    <View className={clsx('flex-row flex-wrap items-center gap-x-2 pb-2', !first && 'pt-4')}>
      <Text role="heading" aria-level={2} weight="bold">
        {words.day(day, 'heading')}
      </Text>
      {day === today && <Chip tint="gold" label={t('common.today')} />}
      <Text variant="caption" tone="muted" align="end" className="grow">
        {aside}
      </Text>
    </View>
  );
}
