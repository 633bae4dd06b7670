import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { readIn } from '@tanawub/shared/localized';
import { leftToRight } from '@tanawub/shared/spelling';
import { NewsFeed } from '@/components/news/feed';
import { IconTile } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { CardList } from '@/components/ui/list';
import { StackPage } from '@/components/ui/page';
import { LinkRow } from '@/components/ui/row';
import { EmptyState, Loaded, type Loadable } from '@/components/ui/states';
import { useAllActivities } from '@/hooks/activities';
import { useAllDocuments } from '@/hooks/documents';
import { useLook } from '@/hooks/look';
import { useGroupsSummary } from '@/hooks/members';
import { useDateFormatter } from '@/hooks/time';
import { joinWithDots } from '@/lib/names';
import type { ScreenProps } from '@/lib/routes';

/** What was published of one kind: a tap edits an item, and the button adds one. */
function Published({
  title,
  onAdd,
  children,
}: {
  title: string;
  onAdd: () => void;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  return (
    <StackPage title={title} footer={<Button icon="add" label={t('common.add')} onPress={onAdd} />}>
      {children}
    </StackPage>
  );
}

function Rows<Item extends { id: string }>({
  query,
  draw,
}: {
  query: Loadable<Item[]> & { more: () => void };
  draw: (item: Item) => ReactElement;
}) {
  const empty = <EmptyState icon="create-outline" title={useTranslation().t('publish.nothing')} />;
  return (
    <Loaded query={query}>
      {(items) => (
        <CardList {...{ items, draw, empty }} onEndReached={query.more} onRefresh={query.refetch} />
      )}
    </Loaded>
  );
}

export function PublishedNewsScreen({ navigation, route }: ScreenProps<'PublishedNews'>) {
  const { t } = useTranslation();
  const { kind } = route.params;
  return (
    <Published title={t(`news.${kind}Tab`)} onAdd={() => navigation.navigate('NewsForm', { kind })}>
      <NewsFeed
        kind={kind}
        onOpen={(item) => navigation.navigate('NewsForm', { kind, itemId: item.id })}
      />
    </Published>
  );
}

export function PublishedActivitiesScreen({ navigation }: ScreenProps<'PublishedActivities'>) {
  const { t } = useTranslation();
  const { locale } = useLook();
  const words = useDateFormatter();
  return (
    <Published title={t('activities.title')} onAdd={() => navigation.navigate('ActivityForm', {})}>
      <Rows
        query={useAllActivities()}
        draw={(activity) => (
          <LinkRow
            title={readIn(activity.title, locale)}
            detail={joinWithDots(words.day(activity.date, 'date'), activity.place)}
            leading={<IconTile icon={activity.public ? 'globe-outline' : 'lock-closed-outline'} />}
            trailing={
              <Chip
                tint="neutral"
                label={leftToRight(`${activity.registeredCount}/${activity.capacity}`)}
              />
            }
            onPress={() => navigation.navigate('ActivityForm', { activity })}
          />
        )}
      />
    </Published>
  );
}

export function PublishedDocumentsScreen({ navigation }: ScreenProps<'PublishedDocuments'>) {
  const { t } = useTranslation();
  const formatGroups = useGroupsSummary();
  return (
    <Published title={t('documents.title')} onAdd={() => navigation.navigate('DocumentForm', {})}>
      <Rows
        query={useAllDocuments()}
        draw={(document) => (
          <LinkRow
            title={document.title}
            detail={joinWithDots(document.folder, formatGroups(document.groupIds))}
            leading={<IconTile icon="document-text-outline" />}
            onPress={() => navigation.navigate('DocumentForm', { document })}
          />
        )}
      />
    </Published>
  );
}
