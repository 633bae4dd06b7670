import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Activity } from '@tanawub/shared/activities';
import { groupBy } from '@tanawub/shared/collections';
import { getMonth } from '@tanawub/shared/time';
import { useActivities } from '@/hooks/activities';
import { useRefreshOnFocus } from '@/hooks/server';
import { useDateFormatter } from '@/hooks/time';
import { LineList, linesOf } from '../ui/list';
import { Section } from '../ui/section';
import { EmptyState, Loaded } from '../ui/states';
import { ActivityCard } from './activity-card';

export function ActivityList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const words = useDateFormatter();
  const query = useActivities();
  useRefreshOnFocus('activities');

  const linesFor = (activities: Activity[]) =>
    [...groupBy(activities, ({ date }) => getMonth(date))].flatMap(([month, items], index) =>
      linesOf({
        id: month,
        kind: 'activity',
        items,
        apart: true,
        heading: () => (
          <Section
            first={index === 0}
            title={words.day(month, 'month')}
            aside={t('activities.count', { count: items.length })}
          />
        ),
        draw: (activity) => (
          <ActivityCard
            activity={activity}
            onOpen={() => navigation.navigate('Activity', { activityId: activity.id })}
          />
        ),
      }),
    );

  const empty = (
    <EmptyState
      icon="people-outline"
      title={t('activities.none')}
      text={t('activities.noneText')}
    />
  );
  return (
    <Loaded query={query}>
      {(activities) => (
        <LineList items={linesFor(activities)} empty={empty} onRefresh={query.refetch} />
      )}
    </Loaded>
  );
}
