import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from './card';
import { CardList } from './list';
import { EmptyState, Loaded, type Loadable } from './states';
import { SearchField } from './text-field';

export interface SearchedListProps<Item> {
  search: { value: string; onChange: (typed: string) => void; label?: string };
  /** `more` loads the next page of a list that has pages. */
  query: Loadable<Item[]> & { more?: () => void };
  draw: (item: Item) => ReactElement;
  /** Shown when there is nothing even without a search. */
  empty?: ReactElement;
  /** Scrolls with the list, above its first item. */
  listHeader?: ReactElement;
}

export function SearchedList<Item extends { id: string }>({
  search,
  query,
  draw,
  empty,
  listHeader,
}: SearchedListProps<Item>) {
  const { t } = useTranslation();
  const nothing = (!search.value && empty) || (
    <EmptyState icon="search-outline" title={t('common.noResult')} />
  );
  return (
    <>
      <Card className="mx-4 mb-2">
        <SearchField label={t('common.search')} {...search} />
      </Card>
      <Loaded query={query}>
        {(items) => (
          <CardList
            items={items}
            draw={draw}
            header={listHeader}
            empty={nothing}
            onEndReached={query.more}
            onRefresh={query.refetch}
          />
        )}
      </Loaded>
    </>
  );
}
