import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Offer } from '@tanawub/shared/offers';
import { useGroup } from '@/hooks/members';
import { useOfferTakerId, useTakeOffer } from '@/hooks/offers';
import { useRoster } from '@/hooks/roster';
import { useMember } from '@/hooks/runtime';
import { useDateFormatter, useToday } from '@/hooks/time';
import { groupTitle, joinWithDots } from '@/lib/names';
import { getMemberConflict } from '@/lib/swaps';
import { ActionCard, CardActions, CardOutcome } from '../swaps/action-card';
import { ConflictNotices } from '../swaps/conflict-notices';
import { Exchange } from '../swaps/exchange';
import { Avatar } from '../ui/avatar';
import { Chip } from '../ui/chip';
import { Row } from '../ui/row';
import { ConfirmSheet } from '../ui/sheet';

function OfferActions({ offer }: { offer: Offer }) {
  const { id, shift, fromName, fromMemberId } = offer;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mutation = useTakeOffer();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <CardActions
        actions={[
          {
            kind: 'outlined',
            label: t('offers.proposeExchange'),
            onPress: () =>
              navigation.navigate('ProposeExchange', { shiftId: shift.id, memberId: fromMemberId }),
          },
          {
            label: t('offers.take'),
            busy: mutation.isPending,
            onPress: () => setIsConfirming(true),
          },
        ]}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('offers.takeTitle')}
          text={t('offers.takeText', { name: fromName })}
          actions={[{ label: t('offers.confirmTake'), onPress: () => mutation.mutate(id) }]}
          onClose={() => setIsConfirming(false)}
        >
          <Exchange takes={shift} />
          <ConflictNotices
            side={{ gives: null, takes: shift, otherName: fromName, otherMemberId: fromMemberId }}
          />
        </ConfirmSheet>
      )}
    </>
  );
}

function AvailabilityChip({ offer }: { offer: Offer }) {
  const { t } = useTranslation();
  const member = useMember();
  const { data: roster } = useRoster();
  if (!member || !roster) return null;
  const conflict = getMemberConflict(roster, member.memberId, offer.shift);
  if (conflict) return <Chip tint="gold" label={t(`swaps.${conflict.kind}`)} />;
  return <Chip tint="green" label={t('offers.youAreFree')} />;
}

export function ColleagueOfferCard({ offer, isOpen }: { offer: Offer; isOpen: boolean }) {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const today = useToday();
  const member = useMember();
  const visitedGroup = useGroup(offer.groupId === member?.groupId ? undefined : offer.groupId);
  const takerId = useOfferTakerId(offer);
  const isTakenByMember = takerId === member?.memberId;

  function renderOutcome() {
    if (!takerId)
      return <CardOutcome icon="remove-circle-outline" title={t('offers.unavailable')} />;
    if (!isTakenByMember)
      return <CardOutcome icon="person-outline" title={t('apiError.offer_taken')} />;
    const title = t('swaps.nowYours', { day: formatter.day(offer.shift.date, 'dayMonth') });
    return (
      <CardOutcome isSuccess icon="checkmark" title={title} detail={t('swaps.rosterUpdated')} />
    );
  }

  const closedChip = (
    <Chip
      tint={isTakenByMember ? 'green' : 'neutral'}
      label={t(takerId ? 'offers.taken' : 'offers.ended')}
    />
  );
  const header = (
    <Row
      title={offer.fromName}
      detail={joinWithDots(formatter.moment(offer.createdAt, today), groupTitle(visitedGroup))}
      leading={<Avatar name={offer.fromName} />}
      trailing={isOpen ? <AvailabilityChip offer={offer} /> : closedChip}
    />
  );

  return (
    <ActionCard
      testID="offer"
      isOpen={isOpen}
      stripe={isOpen ? 'waiting' : isTakenByMember && 'yours'}
      header={header}
      exchange={{ takes: offer.shift, takeKind: isOpen || isTakenByMember ? 'take' : 'theirShift' }}
      message={offer.message}
    >
      {isOpen ? <OfferActions offer={offer} /> : renderOutcome()}
    </ActionCard>
  );
}
