import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { MembersOnly } from '@/components/account/members-only';
import { TabPage } from '@/components/account/tab-page';
import { SwapList } from '@/components/swaps/swap-list';
import { Segmented } from '@/components/ui/segmented';
import { EmptyState, Loaded } from '@/components/ui/states';
import { useOffers, useRelevantOffers } from '@/hooks/offers';
import { useOffline } from '@/hooks/runtime';
import { useRefreshOnFocus } from '@/hooks/server';
import { usePendingSwaps, useSwaps } from '@/hooks/swaps';
import type { SwapBox, TabRoutes } from '@/lib/routes';

type Props = BottomTabScreenProps<TabRoutes, 'Swaps'>;

const boxes: SwapBox[] = ['incoming', 'outgoing'];

function Swaps({ navigation, route, userId }: Props & { userId: string }) {
  const { t } = useTranslation();
  const isOffline = useOffline();
  const query = useSwaps();
  const { refetch: refetchOffers } = useOffers();
  const offers = useRelevantOffers();
  const pendingCounts = usePendingSwaps();
  useRefreshOnFocus('swaps');
  useRefreshOnFocus('offers');
  useRefreshOnFocus('roster');

  const getBox = (item?: { fromUserId: string | null }): SwapBox =>
    item?.fromUserId === userId ? 'outgoing' : 'incoming';
  const linkedItem = [...(query.data ?? []), ...offers].find(
    ({ id }) => id === route.params?.swapId,
  );
  const box = route.params?.box ?? getBox(linkedItem);
  const ownOfferCount = offers.filter((offer) => getBox(offer) === 'outgoing').length;
  const counts = {
    incoming: pendingCounts.incoming,
    outgoing: pendingCounts.outgoing + ownOfferCount,
  };

  // The box is stored in the params, so that it does not change when a linked offer closes.
  const isBoxImplicit = linkedItem !== undefined && !route.params?.box;
  useEffect(() => {
    if (isBoxImplicit) navigation.setParams({ box });
  }, [navigation, isBoxImplicit, box]);

  /** Each of these fits on one line, since a second one would move every button. */
  function getSubtitle(): string {
    const colleagueOfferCount = offers.length - ownOfferCount;
    if (counts.incoming > 0) return t('swaps.waiting', { count: counts.incoming });
    if (box === 'outgoing' && counts.outgoing > 0) return t('swaps.awaitingAnswer');
    if (colleagueOfferCount > 0) return t('offers.incomingCount', { count: colleagueOfferCount });
    return t('swaps.nothingWaits');
  }

  const empty = (
    <EmptyState
      icon="swap-horizontal-outline"
      title={t(`swaps.${box}Empty`)}
      text={t(`swaps.${box}EmptyText`)}
      action={
        box === 'outgoing'
          ? { label: t('swaps.seeMyShifts'), onPress: () => navigation.navigate('Roster') }
          : undefined
      }
    />
  );

  return (
    <TabPage title={t('swaps.title')} subtitle={isOffline ? t('swaps.reconnect') : getSubtitle()}>
      <Segmented
        options={boxes.map((value) => ({
          value,
          label: t(`swaps.${value}`),
          count: counts[value],
        }))}
        value={box}
        onChange={(selectedBox) => navigation.setParams({ box: selectedBox })}
        className="mx-4 mb-3"
      />
      <Loaded query={query}>
        {(swaps) => (
          <SwapList
            key={`${box} ${route.params?.swapId}`}
            userId={userId}
            swaps={swaps.filter((swap) => getBox(swap) === box)}
            offers={offers.filter((offer) => getBox(offer) === box)}
            linkedId={linkedItem?.id}
            empty={empty}
            onRefresh={() => Promise.all([query.refetch(), refetchOffers()])}
          />
        )}
      </Loaded>
    </TabPage>
  );
}

export function SwapsScreen(props: Props) {
  const { t } = useTranslation();
  return (
    <MembersOnly title={t('swaps.title')} invitation={t('swaps.invitation')}>
      {(member) => <Swaps {...props} userId={member.id} />}
    </MembersOnly>
  );
}
