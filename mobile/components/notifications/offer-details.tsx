import { useTranslation } from 'react-i18next';
import type { NotificationContent } from '@tanawub/shared/notifications';
import { hasEnded } from '@tanawub/shared/shift-rules';
import { useOffers } from '@/hooks/offers';
import { useRoster } from '@/hooks/roster';
import { useMember } from '@/hooks/runtime';
import { useDateFormatter, useNow } from '@/hooks/time';
import { getMemberConflict } from '@/lib/swaps';
import { Text } from '../ui/text';
import { DetailLine, ShiftLine } from './detail-lines';

/** Shows whether the offer is open and the member free now, not when they were notified. */
function OfferState({ shift }: Pick<NotificationContent<'offer'>, 'shift'>) {
  const { t } = useTranslation();
  const member = useMember();
  const { data: roster } = useRoster();
  const { data: offers } = useOffers();
  if (!member || !roster || !offers) return null;

  const offer = offers.find(
    (open) => open.shiftId === shift.id && open.shift.version === shift.version,
  );
  if (!offer) {
    const isTakenByMember = roster.find(shift.id)?.assigneeId === member.memberId;
    return (
      <DetailLine>{t(isTakenByMember ? 'offers.takenByYou' : 'offers.unavailable')}</DetailLine>
    );
  }
  const conflict = getMemberConflict(roster, member.memberId, offer.shift);
  return (
    <Text variant="small" weight="medium" tone={conflict ? 'accentText' : 'primaryText'}>
      {conflict ? t(`swaps.${conflict.kind}`) : t('offers.youAreFree')}
    </Text>
  );
}

export function OfferDetails({ shift }: NotificationContent<'offer'>) {
  const formatter = useDateFormatter();
  return (
    <>
      <ShiftLine shift={shift} prefix={formatter.day(shift.date, 'short')} />
      <OfferState shift={shift} />
    </>
  );
}

export function OwnOfferDetails({ shift, event, expiryReason }: NotificationContent<'own_offer'>) {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const now = useNow();
  const memberId = useMember()?.memberId;
  const current = useRoster().data?.find(shift.id);
  const isRetained = current && current.assigneeId === memberId && !hasEnded(current, now);
  return (
    <>
      <ShiftLine shift={shift} prefix={formatter.day(shift.date, 'short')} />
      {expiryReason && <DetailLine>{t(`offers.${expiryReason}`)}</DetailLine>}
      {isRetained && event !== 'taken' && (
        <Text variant="small" weight="medium">
          {t('notifications.stillYours')}
        </Text>
      )}
    </>
  );
}
