import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Activity } from '@tanawub/shared/activities';
import { groupBy } from '@tanawub/shared/collections';
import { getMonth } from '@tanawub/shared/time';
import { useActivities } from '@/hooks/activities';
import { useRefreshOnFocus } from '@/hooks/server';
import { useDateFormatter } from '@/hooks/time';
import { LineList, linesOf } from '../ui/list';
import { Section } from '../ui/section';
import { EmptyState, Loaded, type Loadable } from '../ui/states';
import { ActivityCard } from './activity-card';

interface Props {
  query: Loadable<Activity[]> & { more?: () => void };
  renderCard: (activity: Activity) => ReactElement;
}

export function ActivitiesByMonth({ query, renderCard }: Props) {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  useRefreshOnFocus('activities');

  const getLines = (activities: Activity[]) =>
    [...groupBy(activities, ({ date }) => getMonth(date))].flatMap(([month, items], index) =>
      linesOf({
        id: month,
        kind: 'activity',
        items,
        apart: true,
        heading: () => (
          <Section
            first={index === 0}
            title={formatter.day(month, 'month')}
            aside={t('activities.count', { count: items.length })}
          />
        ),
        draw: renderCard,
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
        <LineList
          items={getLines(activities)}
          empty={empty}
          onEndReached={query.more}
          onRefresh={query.refetch}
        />
      )}
    </Loaded>
  );
}

export function ActivityList() {
  const navigation = useNavigation();
  return (
    <ActivitiesByMonth
      query={useActivities()}
      renderCard={(activity) => (
        <ActivityCard
          activity={activity}
          onOpen={() => navigation.navigate('Activity', { activityId: activity.id })}
        />
      )}
    />
  );
}
