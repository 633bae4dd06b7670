import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { academicYearEnd, REASON_MAX, reasonInput } from '@tanawub/shared/cards';
import { leftToRight } from '@tanawub/shared/spelling';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { FormField } from '@/components/ui/form-field';
import { Hint, Notice } from '@/components/ui/notice';
import { Scroll, StackPage } from '@/components/ui/page';
import { MediaPicture } from '@/components/ui/picture';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useDecideCard } from '@/hooks/cards';
import { useCheckedForm } from '@/hooks/form';
import { useOffline } from '@/hooks/runtime';
import { useDateFormatter, useToday } from '@/hooks/time';
import type { CardDecision } from '@/lib/api/cards';
import { joinWithDots, groupTitle } from '@/lib/names';
import type { ScreenProps } from '@/lib/routes';

export function CardReviewScreen({ navigation, route }: ScreenProps<'CardReview'>) {
  const { t } = useTranslation();
  const { card } = route.params;
  const { holder } = card;
  const words = useDateFormatter();
  const today = useToday();
  const offline = useOffline();
  const decision = useDecideCard();
  const [explaining, setExplaining] = useState(false);
  const { control, handleSubmit } = useCheckedForm(reasonInput, { reason: '' });
  const apiError = card.status === 'requested' ? 'reject' : 'revoke';

  function decide(step: CardDecision['step'], reason?: string) {
    setExplaining(false);
    decision.mutate({ id: card.id, step, reason }, { onSuccess: navigation.goBack });
  }

  const stateOf = (step: CardDecision['step']) => ({
    label: t(`cards.${step}`),
    disabled: offline || decision.isPending,
    busy: decision.isPending && decision.variables.step === step,
  });
  const number = (title: string, value: string | null) => (
    <Row
      title={title}
      trailing={
        <Text weight="bold" direction="ltr" className="shrink">
          {leftToRight(value ?? '—')}
        </Text>
      }
    />
  );

  const footer = (
    <>
      <Hint
        icon="calendar-outline"
        text={t('cards.validUntil', {
          day: words.day(card.validUntil ?? academicYearEnd(today), 'longDate'),
        })}
        className="justify-center"
      />
      <View className="flex-row gap-2">
        <Button
          {...stateOf(apiError)}
          kind="danger"
          onPress={() => setExplaining(true)}
          className="flex-1"
        />
        {card.status === 'requested' && (
          <Button {...stateOf('approve')} onPress={() => decide('approve')} className="flex-1" />
        )}
      </View>
    </>
  );

  return (
    <StackPage title={t('cards.review')} footer={footer}>
      <Scroll>
        <MediaPicture
          restricted
          mediaKey={card.photoKey}
          size="full"
          alt={t('cards.photo')}
          className="my-3 h-[250px] w-[200px] self-center rounded-card bg-fill"
        />
        <Text variant="title" align="center">
          {holder.fullName}
        </Text>
        <Text tone="muted" align="center">
          {joinWithDots(t(`members.${holder.memberStatus}`), groupTitle(card.group))}
        </Text>
        <RowCard className="mb-2 mt-5">
          {number(t('cards.claimedNumber'), card.memberNumber)}
          {number(t('cards.registerNumber'), holder.memberNumber)}
        </RowCard>
        {card.memberNumber === holder.memberNumber ? (
          <Notice tint="green" icon="checkmark-circle" text={t('cards.numbersMatch')} />
        ) : (
          <Notice
            text={t(holder.memberNumber ? 'cards.numbersDiffer' : 'cards.noRegisterNumber')}
          />
        )}
      </Scroll>
      {explaining && (
        <Sheet title={t(`cards.${apiError}`)} onClose={() => setExplaining(false)}>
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
            label={t(`cards.${apiError}`)}
            onPress={handleSubmit(({ reason }) => decide(apiError, reason))}
          />
        </Sheet>
      )}
    </StackPage>
  );
}
