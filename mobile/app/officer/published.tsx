import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { GroupDocument } from '@tanawub/shared/documents';
import { ActivityCard } from '@/components/activities/activity-card';
import { ActivitiesByMonth } from '@/components/activities/activity-list';
import { NewsFeed } from '@/components/news/feed';
import { IconTile } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/list';
import { StackPage } from '@/components/ui/page';
import { LinkRow } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { EmptyState, Loaded } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useAllActivities } from '@/hooks/activities';
import { useAllDocuments } from '@/hooks/documents';
import { useLook } from '@/hooks/look';
import { useGroupsSummary } from '@/hooks/members';
import { useDateFormatter } from '@/hooks/time';
import { joinWithDots } from '@/lib/names';
import type { ScreenProps } from '@/lib/routes';
import { embedText } from '@/lib/text-direction';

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

export function PublishedNewsScreen({ navigation, route }: ScreenProps<'PublishedNews'>) {
  const { t } = useTranslation();
  const { kind } = route.params;
  return (
    <Published title={t(`news.${kind}Tab`)} onAdd={() => navigation.navigate('NewsForm', { kind })}>
      <NewsFeed
        kind={kind}
        onOpen={(item) => navigation.navigate('NewsForm', { kind, newsId: item.id })}
      />
    </Published>
  );
}

export function PublishedActivitiesScreen({ navigation }: ScreenProps<'PublishedActivities'>) {
  const { t } = useTranslation();
  return (
    <Published title={t('activities.title')} onAdd={() => navigation.navigate('ActivityForm', {})}>
      <ActivitiesByMonth
        query={useAllActivities()}
        renderCard={(activity) => (
          <ActivityCard
            activity={{ ...activity, registered: false }}
            onOpen={() => navigation.navigate('ActivityForm', { activityId: activity.id })}
            action={
              <Button
                compact
                kind="soft"
                label={t('activities.registrations')}
                onPress={() => navigation.navigate('Registrations', { activityId: activity.id })}
                className="min-w-32 max-w-[60%]"
              />
            }
          />
        )}
      />
    </Published>
  );
}

export function PublishedDocumentsScreen({ navigation }: ScreenProps<'PublishedDocuments'>) {
  const { t } = useTranslation();
  const formatGroups = useGroupsSummary();
  const formatter = useDateFormatter();
  const { direction } = useLook();
  const query = useAllDocuments();

  const renderRow = ({ id, title, folder, groupIds, updatedAt }: GroupDocument) => (
    <LinkRow
      title={embedText(title, direction)}
      detail={joinWithDots(folder, formatGroups(groupIds))}
      leading={<IconTile icon="document-text-outline" />}
      titleAccessory={
        <Text variant="caption" tone="muted">
          {formatter.day(formatter.wall(updatedAt).day, 'dayMonth')}
        </Text>
      }
      onPress={() => navigation.navigate('DocumentForm', { documentId: id })}
    />
  );

  return (
    <Published title={t('documents.title')} onAdd={() => navigation.navigate('DocumentForm', {})}>
      <Loaded query={query}>
        {(documents) => (
          <CardList
            items={documents}
            draw={renderRow}
            header={documents[0] && <Section first title={t('documents.latestFirst')} />}
            empty={<EmptyState icon="create-outline" title={t('publish.nothing')} />}
            onEndReached={query.more}
            onRefresh={query.refetch}
          />
        )}
      </Loaded>
    </Published>
  );
}
