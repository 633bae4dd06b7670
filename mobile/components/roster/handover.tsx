import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { findHandovers } from '@tanawub/shared/handover';
import type { Shift } from '@tanawub/shared/roster';
import { endsNextDay } from '@tanawub/shared/shift-rules';
import { leftToRight } from '@tanawub/shared/spelling';
import { useDateFormatter, useToday } from '@/hooks/time';
import { joinWithDots } from '@/lib/names';
import type { RosterIndex } from '@/lib/roster';
import { Card } from '../ui/card';
import { Hint } from '../ui/notice';
import { Section } from '../ui/section';
import { Text } from '../ui/text';

interface Props {
  shift: Shift;
  roster: RosterIndex;
}

/** Names the previous assignee of `shift`, if it has changed hands. */
export function TakeoverLine({ shift, roster }: Props) {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const today = useToday();
  const takeover = roster.takeovers?.find(({ shiftId }) => shiftId === shift.id);
  // The two assignees are equal once their records have been merged.
  if (!takeover || takeover.previousAssigneeId === shift.assigneeId) return null;

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 pt-2.5">
      <Hint
        icon="swap-horizontal"
        tone="primaryText"
        text={t('roster.takenOverFrom', { name: takeover.previousAssigneeName })}
      />
      {takeover.takenOverAt && (
        <Text variant="caption" tone="muted">
          {formatter.moment(takeover.takenOverAt, today)}
        </Text>
      )}
    </View>
  );
}

/** Whom the assignee of `shift` relieves, and who relieves them. */
export function Handover({ shift, roster, isOwn }: Props & { isOwn: boolean }) {
  const { t } = useTranslation();
  const { previousShifts, nextShifts } = findHandovers(shift, roster.service);
  const sides = [
    {
      label: t(isOwn ? 'roster.youRelieve' : 'roster.relieves'),
      time: shift.start,
      shifts: previousShifts,
    },
    {
      label: t(isOwn ? 'roster.relievesYou' : 'roster.relievedBy'),
      time: endsNextDay(shift) ? leftToRight(`${shift.end} +1`) : shift.end,
      shifts: nextShifts,
    },
  ].filter((side) => side.shifts.length > 0);
  if (sides.length === 0) return null;

  return (
    <Section title={t('roster.handover')}>
      <Card className="flex-row py-2.5">
        {sides.map(({ label, time, shifts }, index) => (
          <View
            key={label}
            accessible
            testID="handover-side"
            className={index === 0 ? 'flex-1 px-4' : 'flex-1 border-s border-border px-4'}
          >
            <Text variant="small" tone="muted">
              {joinWithDots(label, time)}
            </Text>
            {[...new Set(shifts.map((other) => other.assigneeId))].map((assigneeId) => (
              <Text key={assigneeId} weight="medium">
                {roster.getName(assigneeId)}
              </Text>
            ))}
          </View>
        ))}
      </Card>
    </Section>
  );
}
