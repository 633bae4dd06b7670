import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditedItem } from '@/hooks/publishing';
import type { PublishingEndpoints } from '@/lib/api/publishing';
import { StackPage } from '../ui/page';
import { EmptyState, Loaded } from '../ui/states';

interface Props<Item> {
  title: string;
  endpoints: PublishingEndpoints<Item, never>;
  /** Undefined for a new item. */
  id: string | undefined;
  children: (item?: Item) => ReactElement;
}

/** Renders a form once the item that it edits has been fetched. */
export function FormLoader<Item>({ title, endpoints, id, children }: Props<Item>) {
  const { t } = useTranslation();
  const query = useEditedItem(endpoints, id);
  if (id === undefined) return children();
  if (query.data) return children(query.data);
  return (
    <StackPage title={title}>
      <Loaded query={query}>
        {() => <EmptyState icon="trash-outline" title={t('publish.gone')} />}
      </Loaded>
    </StackPage>
  );
}
