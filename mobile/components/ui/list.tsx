import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import { useLook } from '@/hooks/look';
import { CardSlice } from './card';

const gutter = { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 16 };
const fromTheTop = { disabled: true };

interface ListProps<Item> extends Pick<FlashListProps<Item>, 'onEndReached' | 'numColumns'> {
  items: Item[];
  draw: (item: Item, index: number) => ReactElement;
  /** Items of one kind are drawn alike, so their views are reused for each other. */
  kindOf?: (item: Item, index: number) => string;
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
  onRefresh?: () => Promise<unknown>;
}

/** A list of any length, with the page's gutter and pull to refresh. */
export function List<Item extends { id: string }>({
  items,
  draw,
  kindOf,
  header,
  footer,
  empty,
  onRefresh,
  ...props
}: ListProps<Item>) {
  const { palette } = useLook();
  const [refreshing, setRefreshing] = useState(false);
  const pull = onRefresh && (
    <RefreshControl
      refreshing={refreshing}
      tintColor={palette.primaryText}
      colors={[palette.primary]}
      onRefresh={() => {
        setRefreshing(true);
        void onRefresh().finally(() => setRefreshing(false));
      }}
    />
  );

  return (
    <FlashList
      {...props}
      tabIndex={0}
      data={items}
      keyExtractor={(item) => item.id}
      getItemType={kindOf}
      renderItem={({ item, index }) => draw(item, index)}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      refreshControl={pull}
      contentContainerStyle={gutter}
      maintainVisibleContentPosition={fromTheTop}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

/** A list whose items are the rows of one card. */
export function CardList<Item extends { id: string }>({ draw, ...props }: ListProps<Item>) {
  return (
    <List
      {...props}
      draw={(item, index) => (
        <CardSlice first={index === 0} last={index === props.items.length - 1}>
          {draw(item, index)}
        </CardSlice>
      )}
    />
  );
}

/** A line of a list that mixes headings and rows. It is only drawn once it scrolls into view. */
export interface Line {
  id: string;
  kind: string;
  draw: () => ReactElement;
}

export const LineList = (props: Omit<ListProps<Line>, 'draw' | 'kindOf'>) => (
  <List {...props} kindOf={(line) => line.kind} draw={(line) => line.draw()} />
);

interface Part<Item> {
  id: string;
  heading: () => ReactElement;
  items: Item[];
  /** Shared by the parts whose items are drawn alike. */
  kind: string;
  draw: (item: Item) => ReactElement;
  /** Each item is a card of its own, not a row of the part's card. */
  apart?: boolean;
}

/** The lines of a heading and the items under it, or none if there is no item. */
export function linesOf<Item extends { id: string }>({
  id,
  heading,
  items,
  kind,
  draw,
  apart,
}: Part<Item>): Line[] {
  if (items.length === 0) return [];
  const slice = (item: Item, index: number) => (
    <CardSlice first={index === 0} last={index === items.length - 1}>
      {draw(item)}
    </CardSlice>
  );
  return [
    { id, kind: `${kind} heading`, draw: heading },
    ...items.map((item, index) => ({
      id: item.id,
      kind,
      draw: () => (apart ? draw(item) : slice(item, index)),
    })),
  ];
}
