import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Shift } from '@tanawub/shared/roster';
import { GroupRow } from '@/components/members/group-picker';
import { LayoutButton, MonthView } from '@/components/roster/month-view';
import { ServiceList } from '@/components/roster/service-list';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { StackPage } from '@/components/ui/page';
import { EmptyState, Loaded } from '@/components/ui/states';
import { useRoster } from '@/hooks/roster';
import { useMember } from '@/hooks/runtime';
import type { ScreenProps } from '@/lib/routes';

interface ShiftsProps {
  groupId: string;
  monthly: boolean;
  initialDay?: string;
}

function Shifts({ groupId, monthly, initialDay }: ShiftsProps) {
  const navigation = useNavigation();
  const query = useRoster({ groupId });
  const onOpen = useCallback(
    (shift: Shift) => navigation.navigate('ShiftForm', { groupId, shift }),
    [navigation, groupId],
  );
  return (
    <Loaded query={query}>
      {(roster) =>
        monthly ? (
          <MonthView recent={roster} groupId={groupId} initialDay={initialDay} onOpen={onOpen} />
        ) : (
          <ServiceList roster={roster} onOpen={onOpen} onRefresh={query.refetch} />
        )
      }
    </Loaded>
  );
}

/** Any group's roster, in which a tap edits a shift. */
export function GroupShiftsScreen({ navigation, route }: ScreenProps<'GroupShifts'>) {
  const { t } = useTranslation();
  const ownGroupId = useMember()?.groupId;
  const [groupId, setGroupId] = useState(route.params?.groupId ?? ownGroupId);
  const [monthly, setMonthly] = useState(Boolean(route.params?.date));
  const add = groupId && (
    <Button
      icon="add"
      label={t('roster.addShift')}
      onPress={() => navigation.navigate('ShiftForm', { groupId })}
    />
  );

  return (
    <StackPage title={t('roster.manage')} footer={add}>
      <View className="flex-row items-center gap-2 px-4 pb-4 pt-1">
        <Card className="flex-1">
          <GroupRow groupId={groupId} onChange={setGroupId} />
        </Card>
        {groupId && <LayoutButton monthly={monthly} onChange={setMonthly} />}
      </View>
      {groupId ? (
        <Shifts key={groupId} groupId={groupId} monthly={monthly} initialDay={route.params?.date} />
      ) : (
        <EmptyState icon="people-outline" title={t('roster.whichGroup')} />
      )}
    </StackPage>
  );
}
