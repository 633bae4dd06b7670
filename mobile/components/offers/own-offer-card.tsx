import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Offer } from '@tanawub/shared/offers';
import { getSwapSide } from '@tanawub/shared/swaps';
import { useWithdrawOffer } from '@/hooks/offers';
import { useRosterFinder } from '@/hooks/rotation';
import { useSwaps } from '@/hooks/swaps';
import { useDateFormatter, useNow, useToday } from '@/hooks/time';
import { listColleagues } from '@/lib/swaps';
import { ActionCard, CardActions, CardOutcome } from '../swaps/action-card';
import { statusChips } from '../swaps/swap-header';
import { IconTile } from '../ui/avatar';
import { Chip } from '../ui/chip';
import { Row } from '../ui/row';
import { Text } from '../ui/text';
import { useFreeColleagueText } from './offer-banner';

const stateChips = {
  open: statusChips.pending,
  taken: statusChips.accepted,
  withdrawn: statusChips.cancelled,
  ended: statusChips.expired,
};

/** Reads the owner's swaps, because a visitor loses the roster with their last shift in it. */
function useTakerName({ fromUserId, shift }: Offer): string | undefined {
  const { data: swaps = [] } = useSwaps();
  return swaps
    .filter((swap) => swap.status === 'accepted')
    .map((swap) => getSwapSide(swap, fromUserId))
    .find(({ gives }) => gives?.id === shift.id && gives.version === shift.version)?.otherName;
}

export function OwnOfferCard({ offer, isOpen }: { offer: Offer; isOpen: boolean }) {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const now = useNow();
  const today = useToday();
  const withdrawal = useWithdrawOffer();
  const takerName = useTakerName(offer);
  const findRoster = useRosterFinder();
  const roster = findRoster(offer.shiftId);
  const colleagues = useMemo(
    () => (roster ? listColleagues(roster, offer.fromMemberId, offer.shift, now) : []),
    [roster, offer, now],
  );
  const freeColleagueText = useFreeColleagueText(colleagues);

  function getState(): keyof typeof stateChips {
    if (isOpen) return 'open';
    if (withdrawal.isSuccess) return 'withdrawn';
    return takerName ? 'taken' : 'ended';
  }
  const state = getState();

  function renderOutcome() {
    const { icon } = stateChips[state];
    if (state === 'withdrawn')
      return (
        <CardOutcome
          icon={icon}
          title={t('offers.withdrawnToast')}
          detail={t('notifications.stillYours')}
        />
      );
    if (!takerName) return <CardOutcome icon={icon} title={t('offers.unavailable')} />;
    const title = t('swaps.handedOver', { day: formatter.day(offer.shift.date, 'dayMonth') });
    return <CardOutcome isSuccess icon={icon} title={title} detail={takerName} />;
  }

  const header = (
    <Row
      title={t('offers.offeredToGroup')}
      detail={formatter.moment(offer.createdAt, today)}
      leading={<IconTile icon="megaphone-outline" tint="neutral" />}
      trailing={<Chip {...stateChips[state]} label={t(`offers.${state}`)} />}
    />
  );
  const withdrawAction = {
    kind: 'outlined',
    label: t('offers.withdraw'),
    busy: withdrawal.isPending,
    onPress: () => withdrawal.mutate(offer.id),
  } as const;

  return (
    <ActionCard
      testID="offer"
      isOpen={isOpen}
      stripe={isOpen ? 'waiting' : state === 'taken' && 'yours'}
      header={header}
      exchange={{ gives: offer.shift, giveKind: isOpen || takerName ? 'give' : 'yourShift' }}
      message={offer.message}
    >
      {isOpen ? (
        <>
          <Text variant="small" tone="muted">
            {roster && `${freeColleagueText}. `}
            {t('offers.staysYours')}
          </Text>
          <CardActions actions={[withdrawAction]} />
        </>
      ) : (
        renderOutcome()
      )}
    </ActionCard>
  );
}
