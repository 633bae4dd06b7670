import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isOfficer } from '@tanawub/shared/accounts';
import type { Activity } from '@tanawub/shared/activities';
import { ActivityCard } from '@/components/activities/activity-card';
import { RegistrationsRow } from '@/components/activities/registrations-row';
import { IconTile } from '@/components/ui/avatar';
import { RowCard } from '@/components/ui/card';
import { LocalizedMarkdown } from '@/components/ui/localized-text';
import { Scroll, StackPage } from '@/components/ui/page';
import { Poster } from '@/components/ui/poster';
import { LinkRow } from '@/components/ui/row';
import { EmptyState, Loaded } from '@/components/ui/states';
import { useActivity } from '@/hooks/activities';
import { useUser } from '@/hooks/runtime';
import { useRefreshOnFocus } from '@/hooks/server';
import type { ScreenProps } from '@/lib/routes';

function ActivityDetails({ activity }: { activity: Activity }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const { id, imageKey } = activity;
  const restricted = !activity.public;

  return (
    <Scroll>
      {imageKey && (
        <View className="pb-3">
          <Poster
            image={{ key: imageKey }}
            label={t('publish.poster')}
            restricted={restricted}
            onOpen={() =>
              navigation.navigate('Photos', { imageKeys: [imageKey], index: 0, restricted })
            }
          />
        </View>
      )}
      <ActivityCard activity={activity} />
      {isOfficer(user) && (
        <RowCard className="mb-3">
          <RegistrationsRow activity={activity} />
          <LinkRow
            title={t('activities.edit')}
            leading={<IconTile icon="create-outline" />}
            onPress={() => navigation.navigate('ActivityForm', { activityId: id })}
          />
        </RowCard>
      )}
      <LocalizedMarkdown text={activity.description} />
    </Scroll>
  );
}

export function ActivityScreen({ route }: ScreenProps<'Activity'>) {
  const { t } = useTranslation();
  const query = useActivity(route.params.activityId);
  useRefreshOnFocus('activities');

  return (
    <StackPage title={t('activities.one')}>
      <Loaded query={query}>
        {(activity) =>
          activity ? (
            <ActivityDetails activity={activity} />
          ) : (
            <EmptyState icon="people-outline" title={t('activities.gone')} />
          )
        }
      </Loaded>
    </StackPage>
  );
}
