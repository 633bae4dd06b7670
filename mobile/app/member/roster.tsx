import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ActiveMember } from '@tanawub/shared/accounts';
import type { RosterFilter } from '@tanawub/shared/roster';
import { MembersOnly } from '@/components/account/members-only';
import { TabPage } from '@/components/account/tab-page';
import { SyncAlert } from '@/components/calendar/sync-alert';
import { ShiftChangesBanner } from '@/components/notifications/shift-changes-banner';
import { GroupSwitch } from '@/components/roster/group-switch';
import { LayoutButton } from '@/components/roster/layout-button';
import { MonthView } from '@/components/roster/month-view';
import { OwnList } from '@/components/roster/own-list';
import { ServiceList } from '@/components/roster/service-list';
import { StaleRosterNotice } from '@/components/roster/stale-roster-notice';
import { Notice } from '@/components/ui/notice';
import { Segmented } from '@/components/ui/segmented';
import { Loaded } from '@/components/ui/states';
import { useGroup } from '@/hooks/members';
import { useConflictedShiftId, useRoster } from '@/hooks/roster';
import { useRosterGroupIds } from '@/hooks/rotation';
import { useRefreshOnFocus } from '@/hooks/server';
import { groupTitle } from '@/lib/names';

function Roster({ member }: { member: ActiveMember }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const conflicted = useConflictedShiftId();
  const [onlyOwn, setOnlyOwn] = useState(true);
  const [monthly, setMonthly] = useState(false);
  const [selectedGroupId, setSelectedGroupId] = useState<string>();
  const groupIds = useRosterGroupIds();
  const visitedGroupId = groupIds.slice(1).find((id) => !onlyOwn && id === selectedGroupId);
  const query = useRoster({ groupId: visitedGroupId });
  const subtitle = groupTitle(useGroup(member.groupId)) || member.service;
  const onOpen = useCallback(
    ({ id }: { id: string }, filter?: RosterFilter) =>
      navigation.navigate('Shift', { ...filter, shiftId: id }),
    [navigation],
  );
  useRefreshOnFocus('roster');

  const scopes = [
    { value: true, label: t('roster.mine') },
    { value: false, label: t('roster.service') },
  ];

  const groupSwitch = !onlyOwn && groupIds.length > 1 && (
    <GroupSwitch
      groupIds={groupIds}
      value={visitedGroupId ?? groupIds[0]}
      onChange={setSelectedGroupId}
    />
  );

  return (
    <TabPage
      title={t('roster.title')}
      subtitle={groupSwitch ? undefined : subtitle}
      controls={groupSwitch}
    >
      <View className="gap-2 px-4 pb-3">
        <View className="flex-row items-center gap-2">
          <Segmented options={scopes} value={onlyOwn} onChange={setOnlyOwn} className="flex-1" />
          <LayoutButton monthly={monthly} onChange={setMonthly} />
        </View>
        <StaleRosterNotice query={query} />
        <ShiftChangesBanner />
        <SyncAlert />
        {conflicted && (
          <Notice text={t('roster.noteToSettle')} onPress={() => onOpen({ id: conflicted })} />
        )}
      </View>
      <Loaded query={query}>
        {(roster) => {
          if (monthly)
            return (
              <MonthView
                memberId={member.memberId}
                groupId={visitedGroupId}
                onlyOwn={onlyOwn}
                onOpen={onOpen}
              />
            );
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
