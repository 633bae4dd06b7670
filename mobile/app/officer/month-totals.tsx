import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TotalsTable } from '@/components/manage-shifts/totals-table';
import { GroupRow } from '@/components/members/group-picker';
import { StaleRosterNotice } from '@/components/roster/stale-roster-notice';
import { RowCard } from '@/components/ui/card';
import { MonthStepper } from '@/components/ui/month-grid';
import { StackPage } from '@/components/ui/page';
import { ShareCsvButton } from '@/components/ui/share-csv-button';
import { Loaded } from '@/components/ui/states';
import { useShareMonth } from '@/hooks/manage-shifts';
import { useGroup } from '@/hooks/members';
import { useMonthRoster } from '@/hooks/month';
import type { ScreenProps } from '@/lib/routes';

export function MonthTotalsScreen({ route }: ScreenProps<'MonthTotals'>) {
  const { t } = useTranslation();
  const [groupId, setGroupId] = useState(route.params.groupId);
  const [month, setMonth] = useState(route.params.month);
  const group = useGroup(groupId);
  const { query } = useMonthRoster(groupId, month);
  const share = useShareMonth(month);

  const footer = group && (
    <ShareCsvButton busy={share.isPending} onPress={() => share.mutate(group)} />
  );

  return (
    <StackPage title={t('manageShifts.totals')} footer={footer}>
      <View className="gap-2 px-4 py-1">
        <RowCard>
          <GroupRow groupId={groupId} onChange={setGroupId} />
          <MonthStepper month={month} onMonth={setMonth} />
        </RowCard>
        <StaleRosterNotice query={query} />
      </View>
      <Loaded query={query} className="mx-4 mt-1">
        {(roster) => <TotalsTable roster={roster} month={month} onRefresh={query.refetch} />}
      </Loaded>
    </StackPage>
  );
}
