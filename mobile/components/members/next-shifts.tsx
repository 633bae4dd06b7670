import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MemberOverview } from '@tanawub/shared/register';
import type { Shift } from '@tanawub/shared/roster';
import { MINUTE } from '@tanawub/shared/time';
import { useDateFormatter } from '@/hooks/time';
import { joinWithDots } from '@/lib/names';
import { DateBlock } from '../roster/date-block';
import { Hours, PeriodIcon } from '../roster/hours';
import { RowCard } from '../ui/card';
import { Chevron } from '../ui/icon';
import { Row } from '../ui/row';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { Touch } from '../ui/touch';

function NextShiftRow({ shift }: { shift: Shift }) {
  const navigation = useNavigation();
  return (
    <Touch
      testID="shift-row"
      onPress={() => navigation.navigate('ShiftForm', { groupId: shift.groupId, shift })}
      className="min-h-14 flex-row items-center gap-2 py-1.5 pe-4 ps-2"
    >
      <DateBlock date={shift.date} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Hours of={shift} />
          <PeriodIcon of={shift} />
        </View>
        <Text variant="small" tone="muted">
          {shift.location}
        </Text>
      </View>
      <Chevron />
    </Touch>
  );
}

/** A member's next shifts, with their total for the current month. */
export function NextShifts({ overview: { nextShifts, monthTotal } }: { overview: MemberOverview }) {
  const { t } = useTranslation();
  const dateFormatter = useDateFormatter();
  const total = joinWithDots(
    t('register.shiftsThisMonth', { count: monthTotal.shiftCount }),
    dateFormatter.length(monthTotal.minutes * MINUTE),
  );
  return (
    <Section title={t('register.nextShifts')} aside={monthTotal.shiftCount > 0 ? total : undefined}>
      <RowCard>
        {nextShifts.map((shift) => (
          <NextShiftRow key={shift.id} shift={shift} />
        ))}
        {nextShifts.length === 0 && <Row title={t('register.noNextShift')} tone="muted" />}
      </RowCard>
    </Section>
  );
}
