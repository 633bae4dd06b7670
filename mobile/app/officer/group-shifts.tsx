import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Shift } from '@tanawub/shared/roster';
import { CoverageView } from '@/components/manage-shifts/coverage-view';
import { ReplaceSheet } from '@/components/manage-shifts/replace-sheet';
import { GroupRow } from '@/components/members/group-picker';
import { LayoutButton } from '@/components/roster/layout-button';
import { ServiceList } from '@/components/roster/service-list';
import { StaleRosterNotice } from '@/components/roster/stale-roster-notice';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { StackPage } from '@/components/ui/page';
import { EmptyState, Loaded } from '@/components/ui/states';
import { useDoubleBookings } from '@/hooks/manage-shifts';
import { useDaySelection } from '@/hooks/month';
import { useRoster } from '@/hooks/roster';
import { useMember } from '@/hooks/runtime';
import type { RosterIndex } from '@/lib/roster';
import type { ScreenProps } from '@/lib/routes';

interface ListProps {
  groupId: string;
  onOpen: (shift: Shift, roster: RosterIndex) => void;
}

function GroupShiftList({ groupId, onOpen }: ListProps) {
  const query = useRoster({ groupId });
  const doubleBookings = useDoubleBookings(query.data);
  return (
    <>
      <StaleRosterNotice query={query} className="mx-4 my-1" />
      <Loaded query={query}>
        {(roster) => (
          <ServiceList
            roster={roster}
            doubleBookings={doubleBookings}
            onOpen={(shift) => onOpen(shift, roster)}
            onRefresh={query.refetch}
          />
        )}
      </Loaded>
    </>
  );
}

/** "Manage shifts": the coverage of any group. A tap on a shift replaces its assignee. */
export function GroupShiftsScreen({ navigation, route }: ScreenProps<'GroupShifts'>) {
  const { t } = useTranslation();
  const ownGroupId = useMember()?.groupId;
  const [groupId, setGroupId] = useState(route.params?.groupId ?? ownGroupId);
  const [monthly, setMonthly] = useState(true);
  const [replaced, setReplaced] = useState<{ shift: Shift; assigneeName: string }>();
  const selection = useDaySelection(route.params?.date);
  const openShift = (shift: Shift, roster: RosterIndex) =>
    setReplaced({ shift, assigneeName: roster.getName(shift.assigneeId) });

  const footer = groupId && (
    <View className="flex-row flex-wrap gap-2">
      <Button
        kind="soft"
        icon="stats-chart-outline"
        label={t('manageShifts.totals')}
        onPress={() => navigation.navigate('MonthTotals', { groupId, month: selection.month })}
        className="grow"
      />
      <Button
        icon="add"
        label={t('roster.addShift')}
        onPress={() =>
          navigation.navigate('ShiftForm', {
            groupId,
            date: monthly ? selection.selected : undefined,
          })
        }
        className="grow"
      />
    </View>
  );

  return (
    <StackPage title={t('roster.manage')} footer={footer}>
      <View className="flex-row items-center gap-2 px-4 py-1">
        <Card className="flex-1">
          <GroupRow groupId={groupId} onChange={setGroupId} />
        </Card>
        {groupId && <LayoutButton monthly={monthly} onChange={setMonthly} />}
      </View>
      {groupId && monthly && (
        <CoverageView groupId={groupId} selection={selection} onOpen={openShift} />
      )}
      {groupId && !monthly && <GroupShiftList key={groupId} groupId={groupId} onOpen={openShift} />}
      {!groupId && <EmptyState icon="people-outline" title={t('roster.whichGroup')} />}
      {replaced && <ReplaceSheet {...replaced} onClose={() => setReplaced(undefined)} />}
    </StackPage>
  );
}
