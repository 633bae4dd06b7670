import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { getSwapSide, type Swap } from '@tanawub/shared/swaps';
import { MembersOnly } from '@/components/account/members-only';
import { TabPage } from '@/components/account/tab-page';
import { ClosedSwapRow, SwapCard } from '@/components/swaps/swap-cards';
import { LineList, linesOf, type Line } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { Segmented } from '@/components/ui/segmented';
import { EmptyState, Loaded } from '@/components/ui/states';
import { useOffline } from '@/hooks/runtime';
import { useRefreshOnFocus } from '@/hooks/server';
import { usePendingSwaps, useSwaps } from '@/hooks/swaps';
import type { SwapBox, TabRoutes } from '@/lib/routes';

type Props = BottomTabScreenProps<TabRoutes, 'Swaps'>;

const boxes: SwapBox[] = ['incoming', 'outgoing'];

function Swaps({ navigation, route, userId }: Props & { userId: string }) {
  const { t } = useTranslation();
  const offline = useOffline();
  const query = useSwaps();
  const pending = usePendingSwaps();
  const linkedSwap = query.data?.find((swap) => swap.id === route.params?.swapId);
  const box = route.params?.box ?? (linkedSwap?.fromUserId === userId ? 'outgoing' : 'incoming');
  useRefreshOnFocus('swaps');
  useRefreshOnFocus('roster');

  function linesFor(swaps: Swap[]): Line[] {
    const inBox = swaps.filter((swap) => getSwapSide(swap, userId).incoming === (box === 'incoming'));
    const otherSwaps = inBox.filter((swap) => swap !== linkedSwap);
    // The request that a notification opened comes first and in full, whatever its status.
    const cardSwaps = [
      ...inBox.filter((swap) => swap === linkedSwap),
      ...otherSwaps.filter((swap) => swap.status === 'pending'),
    ];
    return [
      ...cardSwaps.map((swap) => ({
        id: swap.id,
        kind: 'card',
        draw: () => <SwapCard swap={swap} side={getSwapSide(swap, userId)} />,
      })),
      ...linesOf({
        id: 'history',
        kind: 'closed',
        items: otherSwaps.filter((swap) => swap.status !== 'pending'),
        heading: () => <Section title={t('swaps.history')} />,
        draw: (swap) => <ClosedSwapRow swap={swap} side={getSwapSide(swap, userId)} />,
      }),
    ];
  }

  const waiting =
    pending.incoming > 0
      ? t('swaps.waiting', { count: pending.incoming })
      : t('swaps.nothingWaits');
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
    <TabPage title={t('swaps.title')} subtitle={offline ? t('swaps.reconnect') : waiting}>
      <Segmented
        options={boxes.map((value) => ({
          value,
          label: t(`swaps.${value}`),
          count: pending[value],
        }))}
        value={box}
        onChange={(chosen) => navigation.setParams({ box: chosen })}
        className="mx-4 mb-3"
      />
      <Loaded query={query}>
        {(swaps) => (
          <LineList
            key={`${box} ${linkedSwap?.id}`}
            items={linesFor(swaps)}
            empty={empty}
            onRefresh={query.refetch}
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
