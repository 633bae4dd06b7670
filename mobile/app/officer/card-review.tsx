import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { academicYearEnd, REASON_MAX, reasonInput } from '@tanawub/shared/cards';
import { leftToRight } from '@tanawub/shared/spelling';
import { CardStatusChip } from '@/components/cards/card-row';
import { HolderPhoto } from '@/components/cards/holder-photo';
import { NumberNotice } from '@/components/cards/number-notice';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { FormField } from '@/components/ui/form-field';
import { Hint, Notice } from '@/components/ui/notice';
import { Scroll, StackPage } from '@/components/ui/page';
import { LinkRow, Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useDecideCard } from '@/hooks/cards';
import { useCheckedForm } from '@/hooks/form';
import { useMemberOverview } from '@/hooks/register';
import { useOffline } from '@/hooks/runtime';
import { useDateFormatter, useToday } from '@/hooks/time';
import type { CardDecision } from '@/lib/api/cards';
import { joinWithDots, groupTitle } from '@/lib/names';
import type { ScreenProps } from '@/lib/routes';

function NumberRow({ title, value }: { title: string; value: string | null }) {
  return (
    <Row
      title={title}
      trailing={
        <Text weight="bold" direction="ltr" className="shrink">
          {leftToRight(value || '—')}
        </Text>
      }
    />
  );
}

export function CardReviewScreen({ navigation, route }: ScreenProps<'CardReview'>) {
  const { t } = useTranslation();
  const { id, memberId } = route.params.card;
  // Another officer can decide first, and the record can be corrected from this screen.
  const { data: overview, isFetchedAfterMount } = useMemberOverview(memberId);
  const card = isFetchedAfterMount && overview?.card?.id === id ? overview.card : route.params.card;
  const { holder, status } = card;
  const dateFormatter = useDateFormatter();
  const today = useToday();
  const isOffline = useOffline();
  const decideMutation = useDecideCard();
  const [reasonStep, setReasonStep] = useState<'reject' | 'revoke'>();
  const { control, handleSubmit } = useCheckedForm(reasonInput, { reason: '' });
  const isRequest = status === 'requested';
  const isNumberTaken = !holder.memberNumber && card.numberOwnerName !== null;
  const negativeStep = isRequest ? 'reject' : 'revoke';

  function submitDecision(step: CardDecision['step'], reason?: string) {
    setReasonStep(undefined);
    decideMutation.mutate({ id, step, reason }, { onSuccess: navigation.goBack });
  }

  const getButtonProps = (step: CardDecision['step']) => ({
    label: t(`cards.${step}`),
    disabled: isOffline || decideMutation.isPending || (step === 'approve' && isNumberTaken),
    busy: decideMutation.isPending && decideMutation.variables.step === step,
    className: 'flex-1',
  });

  const footer = (isRequest || status === 'active') && (
    <>
      <Hint
        icon="calendar-outline"
        text={t('cards.validUntil', {
          day: dateFormatter.day(card.validUntil ?? academicYearEnd(today), 'longDate'),
        })}
        className="justify-center"
      />
      <View className="flex-row gap-2">
        <Button
          {...getButtonProps(negativeStep)}
          kind="danger"
          onPress={() => setReasonStep(negativeStep)}
        />
        {isRequest && (
          <Button {...getButtonProps('approve')} onPress={() => submitDecision('approve')} />
        )}
      </View>
    </>
  );

  return (
    <StackPage title={t('cards.review')} footer={footer}>
      <Scroll>
        <HolderPhoto photoKey={card.photoKey} className="mb-3 mt-1 min-h-[225px] w-[180px]" />
        <Text variant="title" align="center">
          {holder.fullName}
        </Text>
        <Text tone="muted" align="center">
          {joinWithDots(t(`members.${holder.memberStatus}`), groupTitle(card.group))}
        </Text>
        <View className="flex-row flex-wrap justify-center gap-2 pt-2">
          <CardStatusChip status={status} />
          {isRequest && card.renewedCardId && <Chip tint="neutral" label={t('cards.renewal')} />}
        </View>
        {card.rejectReason && (
          <Notice
            tint="red"
            text={t('cards.because', { reason: card.rejectReason })}
            className="mt-3"
          />
        )}
        <Section title={t('members.number')}>
          <NumberNotice card={card} />
          <RowCard className="mt-2">
            <NumberRow
              title={t(card.approvedAt ? 'cards.cardNumber' : 'cards.claimedNumber')}
              value={card.memberNumber}
            />
            <NumberRow title={t('cards.registerNumber')} value={holder.memberNumber} />
            <LinkRow
              title={t('members.record')}
              tone="primaryText"
              onPress={() => navigation.navigate('Member', { memberId }, { pop: true })}
            />
          </RowCard>
        </Section>
      </Scroll>
      {reasonStep && (
        <Sheet title={t(`cards.${reasonStep}`)} onClose={() => setReasonStep(undefined)}>
          <FormField
            control={control}
            name="reason"
            label={t('cards.reason')}
            hint={t('cards.reasonHint')}
            maxLength={REASON_MAX}
            className="pb-2"
          />
          <Button
            kind="danger"
            label={t(`cards.${reasonStep}`)}
            onPress={handleSubmit(({ reason }) => submitDecision(reasonStep, reason))}
          />
        </Sheet>
      )}
    </StackPage>
  );
}
