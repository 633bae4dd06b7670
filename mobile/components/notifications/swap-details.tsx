import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { NotificationContent } from '@tanawub/shared/notifications';
import { hasEnded } from '@tanawub/shared/shift-rules';
import { useRoster } from '@/hooks/roster';
import { useMember } from '@/hooks/runtime';
import { useRetryableSwapIds, useSwaps } from '@/hooks/swaps';
import { useDateFormatter, useNow } from '@/hooks/time';
import { Button } from '../ui/button';
import { Passage, Text } from '../ui/text';
import { DetailLine, ShiftLine } from './detail-lines';

type SwapContent = NotificationContent<'swap'>;

/** Returns the shift of the member's failed request, if they still have to work it. */
function useRetainedShift({ step, incoming, gives }: SwapContent) {
  const now = useNow();
  const member = useMember();
  const { data: roster } = useRoster();
  const shift = !incoming && step !== 'accepted' && gives ? roster?.find(gives.id) : undefined;
  return shift && shift.assigneeId === member?.memberId && !hasEnded(shift, now)
    ? shift
    : undefined;
}

export function SwapDetails({ content }: { content: SwapContent }) {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const retainedShift = useRetainedShift(content);
  const { step, incoming, gives, takes, message, expiryReason } = content;
  const requestedShift = incoming ? takes : gives;
  const isOpen = step === 'pending' || step === 'reminder';
  const status = useSwaps().data?.find(({ id }) => id === content.swapId)?.status ?? 'pending';
  const formatDate = ({ date }: { date: string }) =>
    formatter.day(date, 'short').replaceAll(' ', '\u00A0');

  return (
    <>
      {gives && takes && (isOpen || step === 'accepted') ? (
        <DetailLine>
          {t('notifications.giveAndTake', { gives: formatDate(gives), takes: formatDate(takes) })}
        </DetailLine>
      ) : (
        requestedShift && <ShiftLine shift={requestedShift} prefix={formatDate(requestedShift)} />
      )}
      {isOpen && message ? (
        <Passage variant="small" numberOfLines={2}>
          {t('common.quoted', { text: message })}
        </Passage>
      ) : null}
      {isOpen && status !== 'pending' && (
        <Text variant="small" weight="medium">
          {t(`swaps.${status}`)}
        </Text>
      )}
      {expiryReason && <DetailLine>{t(`swaps.${expiryReason}`)}</DetailLine>}
      {retainedShift && (
        <Text variant="small" weight="medium">
          {t('notifications.stillYours')}
        </Text>
      )}
    </>
  );
}

/** Rendered while a new request for the shift of a failed request is possible. */
export function AskSomeoneElseButton({
  content,
  onOpen,
}: {
  content: SwapContent;
  onOpen: () => void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const retryableIds = useRetryableSwapIds();
  const { swapId, gives } = content;
  if (!gives || !retryableIds.has(swapId)) return null;

  return (
    <Button
      compact
      kind="soft"
      label={t('notifications.askSomeoneElse')}
      onPress={() => {
        onOpen();
        navigation.navigate('RequestSwap', { shiftId: gives.id, previousSwapId: swapId });
      }}
      className="mb-3"
    />
  );
}
