import { useTranslation } from 'react-i18next';
import { readIn } from '@tanawub/shared/localized';
import { ActivityCard } from '@/components/activities/activity-card';
import { Markdown } from '@/components/ui/markdown';
import { Scroll, StackPage } from '@/components/ui/page';
import { MediaPicture } from '@/components/ui/picture';
import { EmptyState } from '@/components/ui/states';
import { useActivities } from '@/hooks/activities';
import { useLook } from '@/hooks/look';
import type { ScreenProps } from '@/lib/routes';

export function ActivityScreen({ route }: ScreenProps<'Activity'>) {
  const { t } = useTranslation();
  const { locale } = useLook();
  const activity = useActivities().data?.find(({ id }) => id === route.params.activityId);

  return (
    <StackPage title={t('activities.one')}>
      {activity ? (
        <Scroll>
          {activity.imageKey && (
            <MediaPicture
              restricted={!activity.public}
              mediaKey={activity.imageKey}
              size="medium"
              className="mb-3 aspect-[2] rounded-card bg-fill"
            />
          )}
          <ActivityCard activity={activity} />
          <Markdown>{readIn(activity.description, locale)}</Markdown>
        </Scroll>
      ) : (
        <EmptyState icon="people-outline" title={t('activities.gone')} />
      )}
    </StackPage>
  );
}
