import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { byId } from '@tanawub/shared/collections';
import type { Offer } from '@tanawub/shared/offers';
import { getSwapSide, type Swap } from '@tanawub/shared/swaps';
import { useStableList } from '@/hooks/stable-list';
import { useRetryableSwapIds } from '@/hooks/swaps';
import { ColleagueOfferCard } from '../offers/colleague-offer-card';
import { OwnOfferCard } from '../offers/own-offer-card';
import { LineList, linesOf } from '../ui/list';
import { Section } from '../ui/section';
import { Sheet } from '../ui/sheet';
import { ClosedSwapRow } from './closed-swap-row';
import { SwapCard } from './swap-card';

const isOffer = (item: Swap | Offer | undefined): item is Offer =>
  item !== undefined && 'shift' in item;

interface Props {
  userId: string;
  swaps: Swap[];
  /** Open offers only. */
  offers: Offer[];
  /** The request or offer that a notification opened. It comes first, and in full if it is closed. */
  linkedId?: string;
  empty: ReactElement;
  onRefresh: () => Promise<unknown>;
}

/** Cards for what the member can act on, then a row for each earlier request. */
export function SwapList({ userId, swaps, offers, linkedId, empty, onRefresh }: Props) {
  const { t } = useTranslation();
  const retryableIds = useRetryableSwapIds();
  const [openedSwap, setOpenedSwap] = useState<Swap>();
  const [swapsById, offersById] = [byId(swaps), byId(offers)];
  const currentCards = byId([
    ...[...swaps, ...offers].filter(({ id }) => id === linkedId),
    ...swaps.filter((swap) => swap.status === 'pending'),
    ...offers,
    ...swaps.filter((swap) => retryableIds.has(swap.id)),
  ]);
  const cards = useStableList([...currentCards.values()]);
  const cardsById = byId(cards);
  const isColleagueOffer = (item?: Swap | Offer) => isOffer(item) && item.fromUserId !== userId;

  function renderHeading(index: number) {
    const startsOffers = isColleagueOffer(cards[index]);
    if (startsOffers === isColleagueOffer(cards[index - 1])) return null;
    if (!startsOffers) return <Section title={t('swaps.sentToYou')} />;
    return (
      <Section
        first={index === 0}
        title={t('offers.sectionTitle')}
        aside={t('offers.firstTakesIt')}
      />
    );
  }

  function renderCard(item: Swap | Offer) {
    if (!isOffer(item))
      return (
        <SwapCard swap={swapsById.get(item.id) ?? item} isRetryable={retryableIds.has(item.id)} />
      );
    const props = { offer: item, isOpen: offersById.has(item.id) };
    return isColleagueOffer(item) ? <ColleagueOfferCard {...props} /> : <OwnOfferCard {...props} />;
  }

  // The cards have state, so they are in the header, which the list does not recycle.
  const header = (
    <>
      {cards.map((item, index) => (
        <Fragment key={item.id}>
          {renderHeading(index)}
          {renderCard(item)}
        </Fragment>
      ))}
    </>
  );
  const historyLines = linesOf({
    id: 'history',
    kind: 'closed',
    items: swaps.filter((swap) => !cardsById.has(swap.id)),
    heading: () => <Section first={cards.length === 0} title={t('swaps.history')} />,
    draw: (swap) => (
      <ClosedSwapRow
        swap={swap}
        side={getSwapSide(swap, userId)}
        onOpen={() => setOpenedSwap(swap)}
      />
    ),
  });

  return (
    <>
      <LineList
        items={historyLines}
        header={header}
        empty={cards.length === 0 ? empty : undefined}
        onRefresh={onRefresh}
      />
      {openedSwap && (
        <Sheet title={t('swaps.details')} onClose={() => setOpenedSwap(undefined)}>
          <SwapCard swap={openedSwap} />
        </Sheet>
      )}
    </>
  );
}
