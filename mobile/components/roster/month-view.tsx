import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Shift } from '@tanawub/shared/roster';
import { hoursText } from '@tanawub/shared/shift-rules';
import { getMonth } from '@tanawub/shared/time';
import { useRoster } from '@/hooks/roster';
import { useMember } from '@/hooks/runtime';
import { useToday } from '@/hooks/time';
import type { RosterIndex } from '@/lib/roster';
import { IconButton } from '../ui/button';
import { RowCard } from '../ui/card';
import { MonthGrid } from '../ui/month-grid';
import { Hint } from '../ui/notice';
import { Scroll } from '../ui/page';
import { Loaded } from '../ui/states';
import { Text } from '../ui/text';
import { skyOf } from './hours';
import { DayHeading, ServiceRow } from './shift-rows';

export function LayoutButton({
  monthly,
  onChange,
}: {
  monthly: boolean;
  onChange: (monthly: boolean) => void;
}) {
  const { t } = useTranslation();
  return (
    <IconButton
      shape="square"
      icon={monthly ? 'list-outline' : 'calendar-outline'}
      label={t(monthly ? 'roster.showList' : 'roster.showMonth')}
      onPress={() => onChange(!monthly)}
    />
  );
}

function Legend() {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap justify-center gap-x-4 px-2 py-2">
      <Hint icon="sunny" text={t('roster.myDays')} />
      <Hint icon="moon" text={t('roster.myNights')} />
      <Hint icon="square-outline" tone="accentText" text={t('common.today')} />
    </View>
  );
}

interface Props {
  /** What the phone keeps. Earlier months are fetched when they are opened. */
  recent: RosterIndex;
  /** Set when an officer looks at a group. */
  groupId?: string;
  onlyOwn?: boolean;
  /** The day that is selected at first, if not today. */
  initialDay?: string;
  onOpen: (shift: Shift, month?: string) => void;
}

export function MonthView({ recent, groupId, onlyOwn, initialDay, onOpen }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const memberId = useMember()?.memberId ?? '';
  const [day, setDay] = useState(initialDay ?? today);
  const month = day < recent.from ? getMonth(day) : undefined;
  const query = useRoster({ groupId, month });
  const own = query.data?.shiftsOf(memberId) ?? [];

  function markOf(date: string) {
    const shift = own.findLast((candidate) => candidate.date === date);
    return shift && { icon: skyOf(shift), label: hoursText(shift) };
  }

  return (
    <Scroll>
      <MonthGrid
        month={getMonth(day)}
        onMonth={(next) => setDay(next === getMonth(today) ? today : `${next}-01`)}
        selected={day}
        onSelect={setDay}
        markOf={markOf}
        legend={own.length > 0 && <Legend />}
      />
      <Loaded query={query} className="mt-4">
        {(roster) => {
          const shifts = (onlyOwn ? own : roster.service).filter((shift) => shift.date === day);
          return (
            <>
              <DayHeading day={day} count={shifts.length} />
              <RowCard>
                {shifts.map((shift) => (
                  <ServiceRow
                    key={shift.id}
                    shift={shift}
                    roster={roster}
                    onOpen={() => onOpen(shift, month)}
                  />
                ))}
                {shifts.length === 0 && (
                  <Text tone="muted" align="center" className="p-4">
                    {t(onlyOwn ? 'roster.dayOff' : 'roster.emptyDay')}
                  </Text>
                )}
              </RowCard>
            </>
          );
        }}
      </Loaded>
    </Scroll>
  );
}
