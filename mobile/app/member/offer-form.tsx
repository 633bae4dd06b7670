import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OfferBanner } from '@/components/offers/offer-banner';
import { DraftLoader } from '@/components/swaps/draft-loader';
import { GivenShiftCard } from '@/components/swaps/exchange';
import { MessageForm } from '@/components/swaps/message-form';
import { Hint } from '@/components/ui/notice';
import { useGroup } from '@/hooks/members';
import { useCreateOffer } from '@/hooks/offers';
import { useNewId } from '@/hooks/server';
import type { SwapDraft } from '@/hooks/swap-draft';
import { groupTitle } from '@/lib/names';
import type { ScreenProps } from '@/lib/routes';

function OfferForm({ shift, colleagues, previousSwap, blockedReason }: SwapDraft) {
  const { t } = useTranslation();
  const id = useNewId();
  const mutation = useCreateOffer();
  const group = useGroup(shift.groupId);
  return (
    <MessageForm
      title={t('offers.formTitle')}
      submitLabel={t('offers.send')}
      initialMessage={previousSwap?.message}
      blockedReason={blockedReason}
      mutation={mutation}
      onSubmit={(message) =>
        mutation.mutate({ id, shiftId: shift.id, shiftVersion: shift.version, message })
      }
    >
      <View className="gap-3">
        <GivenShiftCard shift={shift} />
        <OfferBanner
          title={groupTitle(group) || t('offers.offerToGroup')}
          detail={t('offers.firstTakesIt')}
          colleagues={colleagues}
        />
        <Hint icon="notifications-outline" text={t('offers.audience')} />
        <Hint text={t('offers.staysYours')} />
      </View>
    </MessageForm>
  );
}

export function OfferFormScreen({ route }: ScreenProps<'OfferForm'>) {
  return <DraftLoader params={route.params}>{(draft) => <OfferForm {...draft} />}</DraftLoader>;
}
