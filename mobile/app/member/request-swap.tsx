import { useTranslation } from 'react-i18next';
import { OfferBanner } from '@/components/offers/offer-banner';
import { DraftLoader } from '@/components/swaps/draft-loader';
import { GivenShiftCard } from '@/components/swaps/exchange';
import { SuggestedExchanges } from '@/components/swaps/suggested-exchanges';
import { IconTile } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Hint } from '@/components/ui/notice';
import { Scroll, StackPage } from '@/components/ui/page';
import { LinkRow } from '@/components/ui/row';
import { EmptyState } from '@/components/ui/states';
import { Touch } from '@/components/ui/touch';
import { useGroup } from '@/hooks/members';
import { useShiftOffer } from '@/hooks/offers';
import type { SwapDraft } from '@/hooks/swap-draft';
import { joinWithDots } from '@/lib/names';
import type { ScreenProps } from '@/lib/routes';

type Props = ScreenProps<'RequestSwap'>;

function CoverOptions({ navigation, route: { params }, draft }: Props & { draft: SwapDraft }) {
  const { t } = useTranslation();
  const { shift, colleagues } = draft;
  const group = useGroup(shift.groupId);
  const offer = useShiftOffer(shift.id);

  function openOffer() {
    if (offer) navigation.popTo('Tabs', { screen: 'Swaps', params: { swapId: offer.id } });
    else navigation.navigate('OfferForm', params);
  }

  return (
    <Scroll>
      <GivenShiftCard shift={shift} />
      <Touch feel="button" onPress={openOffer} className="mt-3">
        <OfferBanner
          hasChevron
          title={t(offer ? 'offers.offeredToGroup' : 'offers.offerToGroup')}
          detail={t(offer ? 'offers.seeOffer' : 'offers.firstTakesIt')}
          colleagues={colleagues}
        />
      </Touch>
      <SuggestedExchanges
        draft={draft}
        onSelect={(suggestion) =>
          navigation.navigate('SwapForm', {
            ...params,
            memberId: suggestion.colleague.id,
            returnShiftId: suggestion.shift.id,
          })
        }
      />
      <Card className="my-3">
        <LinkRow
          title={t('swaps.pickColleague')}
          detail={joinWithDots(group?.name, t('swaps.colleagues', { count: colleagues.length }))}
          leading={<IconTile icon="search-outline" />}
          onPress={() => navigation.navigate('SwapForm', params)}
          className="min-h-16"
        />
      </Card>
      <Hint text={t('swaps.nothingSentYet')} />
    </Scroll>
  );
}

/** The first step: offer the shift to the group, or select an exchange or a colleague. */
export function RequestSwapScreen(props: Props) {
  const { t } = useTranslation();
  return (
    <DraftLoader params={props.route.params}>
      {(draft) => (
        <StackPage modal title={t('swaps.request')}>
          {draft.blockedReason ? (
            <EmptyState icon="calendar-outline" title={draft.blockedReason} />
          ) : (
            <CoverOptions {...props} draft={draft} />
          )}
        </StackPage>
      )}
    </DraftLoader>
  );
}
