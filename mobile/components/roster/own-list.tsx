import { useTranslation } from 'react-i18next';
import { groupBy } from '@tanawub/shared/collections';
import { getDuration, hasEnded, hasStarted } from '@tanawub/shared/shift-rules';
import { getMonth } from '@tanawub/shared/time';
import { useSwapHolding } from '@/hooks/swaps';
import { useNow, useDateFormatter, useToday } from '@/hooks/time';
import { Icon } from '../ui/icon';
import { LineList, linesOf } from '../ui/list';
import { Section } from '../ui/section';
import { EmptyState } from '../ui/states';
import { Touch } from '../ui/touch';
import type { RosterListProps } from './service-list';
import { ShiftHero } from './shift-hero';
import { OwnShiftRow } from './shift-rows';

/** A member's shifts from today on, month by month, under a summary of the next one. */
export function OwnList({
  roster,
  memberId,
  onOpen,
  onRefresh,
}: RosterListProps & { memberId: string }) {
  const { t } = useTranslation();
  const words = useDateFormatter();
  const now = useNow();
  const today = useToday();
  const holderOf = useSwapHolding();
  const shifts = roster
    .shiftsOf(memberId)
    .filter((shift) => shift.date >= today || !hasEnded(shift, now));
  const next = shifts.find((shift) => !hasEnded(shift, now));

  const lines = [...groupBy(shifts, (shift) => getMonth(shift.date))].flatMap(([month, items]) =>
    linesOf({
      id: month,
      kind: 'shift',
      items,
      apart: true,
      heading() {
        const length = words.length(items.reduce((total, shift) => total + getDuration(shift), 0));
        const aside = t('roster.load', {
          shifts: t('roster.shifts', { count: items.length }),
          length,
        });
        return <Section title={words.day(month, 'month')} aside={aside} />;
      },
      draw: (shift) => (
        <OwnShiftRow {...{ shift, roster, onOpen }} held={holderOf(shift) !== undefined} />
      ),
    }),
  );

  const hero = next && (
    <Touch onPress={() => onOpen(next)}>
      <ShiftHero
        shift={next}
        eyebrow={t(hasStarted(next, now) ? 'roster.currentShift' : 'roster.nextShift')}
        trailing={<Icon name="chevron-forward" size={16} tone="onHero" />}
      />
    </Touch>
  );
  const empty = (
    <EmptyState
      icon="cafe-outline"
      title={t('roster.noOwnShift')}
      text={t('roster.noOwnShiftText')}
    />
  );
  return <LineList items={lines} header={hero} empty={empty} onRefresh={onRefresh} />;
}
