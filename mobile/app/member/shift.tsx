import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isOfficer } from '@tanawub/shared/accounts';
import type { Shift } from '@tanawub/shared/roster';
import { hasEnded, isNightShift } from '@tanawub/shared/shift-rules';
import { AddToCalendarButton } from '@/components/calendar/add-button';
import { Handover, TakeoverLine } from '@/components/roster/handover';
import { MissingShift } from '@/components/roster/missing-shift';
import { NoteEditor } from '@/components/roster/note-editor';
import { ShiftHero } from '@/components/roster/shift-hero';
import { ServiceRow } from '@/components/roster/shift-rows';
import { StaleRosterNotice } from '@/components/roster/stale-roster-notice';
import { RequestSwapButton } from '@/components/swaps/request-button';
import { IconButton } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { LargeTitle, Scroll, StackPage } from '@/components/ui/page';
import { Section } from '@/components/ui/section';
import { Skeleton } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useScrollToEndOnKeyboard } from '@/hooks/keyboard';
import { useGroup } from '@/hooks/members';
import { useShiftRoster } from '@/hooks/rotation';
import { useMember } from '@/hooks/runtime';
import { useNow, useDateFormatter } from '@/hooks/time';
import { joinWithDots } from '@/lib/names';
import type { RosterIndex } from '@/lib/roster';
import type { ScreenProps } from '@/lib/routes';

function Summary({ shift, roster, own }: { shift: Shift; roster: RosterIndex; own: boolean }) {
  const { t } = useTranslation();
  const words = useDateFormatter();
  const group = useGroup(shift.groupId);
  return (
    <>
      <LargeTitle
        title={words.day(shift.date, 'heading')}
        subtitle={joinWithDots(roster.getName(shift.assigneeId), group?.service)}
      />
      <ShiftHero
        shift={shift}
        eyebrow={t(`roster.${own ? 'own' : 'any'}${isNightShift(shift) ? 'Night' : 'Day'}`)}
        trailing={
          <Text variant="small" tone="heroMuted" align="end" className="shrink">
            {group?.hospital}
          </Text>
        }
      />
      <TakeoverLine shift={shift} roster={roster} />
      <Handover shift={shift} roster={roster} isOwn={own} />
    </>
  );
}

export function ShiftScreen({ navigation, route }: ScreenProps<'Shift'>) {
  const { t } = useTranslation();
  const { shiftId, ...filter } = route.params;
  const member = useMember();
  const now = useNow();
  const scrollRef = useScrollToEndOnKeyboard();
  const query = useShiftRoster(shiftId, filter);
  const { data: roster, isFetching, isFetchedAfterMount } = query;
  const shift = roster?.find(shiftId);
  const own = shift?.assigneeId === member?.memberId;
  const team = (shift && roster?.alongside(shift)) ?? [];

  const edit = shift && isOfficer(member) && (
    <IconButton
      icon="create-outline"
      label={t('roster.editShift')}
      onPress={() => navigation.navigate('ShiftForm', { groupId: shift.groupId, shift })}
    />
  );
  const footer = shift && roster && !hasEnded(shift, now) && (
    <View className="flex-row flex-wrap gap-2">
      <RequestSwapButton shift={shift} className="min-w-[48%] max-w-full grow" />
      <View className="min-w-[48%] max-w-full grow">
        <AddToCalendarButton shift={shift} assigneeName={roster.getName(shift.assigneeId)} />
      </View>
    </View>
  );

  return (
    <StackPage title={t('roster.detail')} action={edit} footer={footer}>
      <Scroll ref={scrollRef}>
        <StaleRosterNotice query={query} className="mb-3" />
        {shift && roster && <Summary {...{ shift, roster, own }} />}
        {!shift &&
          (isFetching && !isFetchedAfterMount ? <Skeleton /> : <MissingShift shiftId={shiftId} />)}
        {roster && team.length > 0 && (
          <Section title={t(own ? 'roster.withYou' : 'roster.atTheSameTime')}>
            <RowCard>
              {team.map((other) => (
                <ServiceRow
                  key={other.id}
                  shift={other}
                  roster={roster}
                  onOpen={() => navigation.push('Shift', { ...filter, shiftId: other.id })}
                />
              ))}
            </RowCard>
          </Section>
        )}
        <NoteEditor shiftId={shiftId} shift={shift} />
      </Scroll>
    </StackPage>
  );
}
