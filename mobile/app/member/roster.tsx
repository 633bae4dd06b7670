import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ActiveMember } from '@tanawub/shared/accounts';
import { MembersOnly } from '@/components/account/members-only';
import { TabPage } from '@/components/account/tab-page';
import { SyncAlert } from '@/components/calendar/sync-alert';
import { ShiftChangesBanner } from '@/components/notifications/shift-changes-banner';
import { LayoutButton, MonthView } from '@/components/roster/month-view';
import { OwnList } from '@/components/roster/own-list';
import { ServiceList } from '@/components/roster/service-list';
import { Notice } from '@/components/ui/notice';
import { Segmented } from '@/components/ui/segmented';
import { Loaded } from '@/components/ui/states';
import { useGroup } from '@/hooks/members';
import { useConflictedShiftId, useRoster } from '@/hooks/roster';
import { useRefreshOnFocus } from '@/hooks/server';
import { groupTitle } from '@/lib/names';

function Roster({ member }: { member: ActiveMember }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useRoster();
  const conflicted = useConflictedShiftId();
  const [onlyOwn, setOnlyOwn] = useState(true);
  const [monthly, setMonthly] = useState(false);
  const onOpen = useCallback(
    ({ id }: { id: string }, month?: string) =>
      navigation.navigate('Shift', { shiftId: id, month }),
    [navigation],
  );
  useRefreshOnFocus('roster');

  const scopes = [
    { value: true, label: t('roster.mine') },
    { value: false, label: t('roster.service') },
  ];

  return (
    <TabPage
      title={t('roster.title')}
      subtitle={groupTitle(useGroup(member.groupId)) || member.service}
    >
      <View className="gap-2 px-4 pb-3">
        <View className="flex-row items-center gap-2">
          <Segmented options={scopes} value={onlyOwn} onChange={setOnlyOwn} className="flex-1" />
          <LayoutButton monthly={monthly} onChange={setMonthly} />
        </View>
        <ShiftChangesBanner />
        <SyncAlert />
        {conflicted && (
          <Notice text={t('roster.noteToSettle')} onPress={() => onOpen({ id: conflicted })} />
        )}
      </View>
      <Loaded query={query}>
        {(roster) => {
          if (monthly) return <MonthView recent={roster} onlyOwn={onlyOwn} onOpen={onOpen} />;
          const list = { roster, onOpen, onRefresh: query.refetch };
          return onlyOwn ? (
            <OwnList {...list} memberId={member.memberId} />
          ) : (
            <ServiceList {...list} />
          );
        }}
      </Loaded>
    </TabPage>
  );
}

export function RosterScreen() {
  const { t } = useTranslation();
  return (
    <MembersOnly title={t('roster.title')} invitation={t('roster.invitation')}>
      {(member) => <Roster member={member} />}
    </MembersOnly>
  );
}
