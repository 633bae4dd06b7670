import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ActiveMember } from '@tanawub/shared/accounts';
import type { MemberCard } from '@tanawub/shared/cards';
import { useRenewCard, useWithdrawCardRequest } from '@/hooks/cards';
import { useOfflineReason } from '@/hooks/runtime';
import { useDateFormatter } from '@/hooks/time';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { ConfirmedButton } from '../ui/confirmed-button';
import { DisabledReason, Hint } from '../ui/notice';
import { EmptyState } from '../ui/states';
import { RequestForm } from './request-form';

const appearances = {
  requested: { icon: 'hourglass-outline', tint: 'gold' },
  rejected: { icon: 'close-circle-outline', tint: 'red' },
  expired: { icon: 'time-outline', tint: 'gold' },
  revoked: { icon: 'ban-outline', tint: 'red' },
} as const;

interface Props {
  member: ActiveMember;
  card: MemberCard;
  status: keyof typeof appearances;
}

/** Says why the member has no card to show, and offers the next step. */
export function InactiveCard({ member, card, status }: Props) {
  const { t } = useTranslation();
  const dateFormatter = useDateFormatter();
  const offlineReason = useOfflineReason();
  const renewMutation = useRenewCard();
  const withdrawMutation = useWithdrawCardRequest();
  const [isFormOpen, setIsFormOpen] = useState(false);
  if (isFormOpen) return <RequestForm member={member} memberNumber={card.memberNumber} />;

  const day = dateFormatter.day(
    card.validUntil ?? dateFormatter.wall(card.requestedAt).day,
    'longDate',
  );
  const text = card.rejectReason
    ? t('cards.because', { reason: card.rejectReason })
    : t(`cards.${status}Text`, { day });
  const offlineNotice = offlineReason && <DisabledReason text={offlineReason} />;

  return (
    <Card stripe={status === 'requested' && 'waiting'}>
      <EmptyState {...appearances[status]} title={t(`cards.${status}`)} text={text} />
      <View className="-mt-4 gap-2 px-4 pb-4">
        {status === 'requested' && (
          <>
            {offlineNotice}
            <ConfirmedButton
              kind="soft"
              label={t('cards.withdraw')}
              warning={t('cards.withdrawText')}
              busy={withdrawMutation.isPending}
              onPress={() => withdrawMutation.mutate(card.id)}
            />
          </>
        )}
        {status === 'expired' && (
          <>
            {offlineNotice || <Hint text={t('cards.unchanged')} className="justify-center" />}
            <Button
              icon="refresh-outline"
              label={t('cards.renew')}
              disabled={Boolean(offlineReason)}
              busy={renewMutation.isPending}
              onPress={() => renewMutation.mutate(card.id)}
            />
          </>
        )}
        {status !== 'requested' && (
          <Button
            kind="soft"
            label={t(status === 'expired' ? 'cards.changePhoto' : 'cards.requestAgain')}
            onPress={() => setIsFormOpen(true)}
          />
        )}
      </View>
    </Card>
  );
}
