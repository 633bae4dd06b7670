import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Shift } from '@tanawub/shared/roster';
import { hasStarted } from '@tanawub/shared/shift-rules';
import { MESSAGE_MAX } from '@tanawub/shared/swaps';
import { ColleagueChoice } from '@/components/swaps/colleague-choice';
import { ConflictNotices } from '@/components/swaps/conflict-notices';
import { ShiftPanel } from '@/components/swaps/exchange';
import { ReturnChoice } from '@/components/swaps/return-choice';
import { Card } from '@/components/ui/card';
import { FormPage } from '@/components/ui/form-page';
import { Scroll, StackPage } from '@/components/ui/page';
import { Section } from '@/components/ui/section';
import { EmptyState } from '@/components/ui/states';
import { TextField } from '@/components/ui/text-field';
import { useShiftRoster } from '@/hooks/rotation';
import { useNewId } from '@/hooks/server';
import { useRequestSwap, useSwapHolding } from '@/hooks/swaps';
import { useNow } from '@/hooks/time';
import type { RosterIndex } from '@/lib/roster';
import type { ScreenProps } from '@/lib/routes';
import { colleaguesFor } from '@/lib/swaps';

function RequestForm({
  shift,
  roster,
  onSent,
}: {
  shift: Shift;
  roster: RosterIndex;
  onSent: () => void;
}) {
  const { t } = useTranslation();
  const now = useNow();
  const id = useNewId();
  const request = useRequestSwap();
  const holderOf = useSwapHolding();
  const [choice, setChoice] = useState<{ memberId?: string; shiftId?: string }>({});
  const [message, setMessage] = useState('');

  const colleagues = useMemo(() => colleaguesFor(roster, shift.assigneeId, shift), [roster, shift]);
  const colleague = colleagues.find((candidate) => candidate.id === choice.memberId);
  const offers = roster
    .shiftsOf(colleague?.id ?? '')
    .filter(
      (theirs) =>
        theirs.groupId === shift.groupId &&
        !hasStarted(theirs, now) &&
        (theirs.id === choice.shiftId || !holderOf(theirs)),
    );
  const takes = offers.find((theirs) => theirs.id === choice.shiftId) ?? null;
  const returnIsGone = choice.shiftId !== undefined && !takes;

  const send = () =>
    colleague &&
    request.mutate({
      id,
      toUserId: colleague.userId,
      fromShiftId: shift.id,
      fromShiftVersion: shift.version,
      toShiftId: takes?.id,
      toShiftVersion: takes?.version,
      message,
    });

  return (
    <FormPage
      modal
      title={t('swaps.request')}
      dirty={message !== ''}
      done={request.isSuccess}
      onDone={onSent}
      blocked={colleague ? returnIsGone && t('swaps.returnIsGone') : t('swaps.chooseColleague')}
      warnings={
        colleague && (
          <ConflictNotices
            side={{
              incoming: false,
              otherName: colleague.fullName,
              otherMemberId: colleague.id,
              gives: shift,
              takes,
            }}
          />
        )
      }
      submit={{
        label: t('swaps.send'),
        icon: 'paper-plane-outline',
        busy: request.isPending,
        onPress: send,
      }}
    >
      <Scroll>
        <Card stripe="yours" className="p-1">
          <ShiftPanel way="give" shift={shift} wide />
        </Card>
        <ColleagueChoice
          colleagues={colleagues}
          chosen={colleague}
          onChoose={(memberId) => setChoice({ memberId })}
        />
        {colleague && (
          <ReturnChoice
            shifts={offers}
            chosen={takes}
            onChoose={(shiftId) => setChoice({ ...choice, shiftId })}
          />
        )}
        <Section title={t('swaps.message')} aside={t('common.optional')}>
          <TextField
            unlabelled
            multiline
            label={t('swaps.message')}
            maxLength={MESSAGE_MAX}
            value={message}
            onChangeText={setMessage}
          />
        </Section>
      </Scroll>
    </FormPage>
  );
}

export function RequestSwapScreen({ navigation, route }: ScreenProps<'RequestSwap'>) {
  const { t } = useTranslation();
  const { data: roster } = useShiftRoster(route.params.shiftId);
  const shift = roster?.find(route.params.shiftId);
  if (roster && shift) {
    return (
      <RequestForm
        shift={shift}
        roster={roster}
        onSent={() => navigation.popTo('Tabs', { screen: 'Swaps', params: { box: 'outgoing' } })}
      />
    );
  }
  return (
    <StackPage modal title={t('swaps.request')}>
      <EmptyState icon="calendar-outline" title={t('roster.gone')} />
    </StackPage>
  );
}
