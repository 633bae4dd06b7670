import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Activity, Registration } from '@tanawub/shared/activities';
import { ActivitySummary } from '@/components/activities/activity-card';
import { Avatar } from '@/components/ui/avatar';
import { CardSlice, RowCard } from '@/components/ui/card';
import { List } from '@/components/ui/list';
import { StackPage } from '@/components/ui/page';
import { Bar } from '@/components/ui/progress';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { ShareCsvButton } from '@/components/ui/share-csv-button';
import { EmptyState, Loaded } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { SearchField } from '@/components/ui/text-field';
import { useActivity, useRegistrations, useShareRegistrations } from '@/hooks/activities';
import { useRefreshOnFocus } from '@/hooks/server';
import { createSearch, groupTitle } from '@/lib/names';
import type { ScreenProps } from '@/lib/routes';

function SeatsCard({ activity, takenCount }: { activity: Activity; takenCount: number }) {
  const { t } = useTranslation();
  const { capacity } = activity;
  return (
    <RowCard>
      <ActivitySummary activity={{ ...activity, registered: false }} />
      <View className="gap-1.5 px-4 pb-4 pt-2.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text weight="bold" className="shrink">
            {t('activities.seatsTaken', { count: takenCount, capacity: String(capacity) })}
          </Text>
          <Text variant="caption" tone="muted">
            {takenCount < capacity
              ? t('activities.seatsLeft', { count: capacity - takenCount })
              : t('activities.full')}
          </Text>
        </View>
        <Bar share={takenCount / capacity} />
      </View>
    </RowCard>
  );
}

function RegistrationRow({ fullName, group, memberNumber }: Registration) {
  return (
    <Row
      testID="registration"
      title={fullName}
      detail={groupTitle(group)}
      leading={<Avatar name={fullName} />}
      trailing={
        <Text variant="small" tone="muted" direction="ltr" className="max-w-[35%]">
          {memberNumber}
        </Text>
      }
    />
  );
}

interface ListProps {
  activity: Activity;
  registrations: Registration[];
  onRefresh: () => Promise<unknown>;
}

function RegistrationList({ activity, registrations, onRefresh }: ListProps) {
  const { t } = useTranslation();
  const [input, setInput] = useState('');
  const search = useMemo(
    () => createSearch(registrations, (row) => `${row.fullName} ${row.memberNumber ?? ''}`),
    [registrations],
  );
  const matches = search(input);
  const count = registrations.length;

  const header = (
    <>
      <SeatsCard activity={activity} takenCount={count} />
      {count > 0 && (
        <Section title={t('activities.registrants')} aside={t('activities.sortedCount', { count })}>
          <CardSlice first last={matches.length === 0}>
            <SearchField label={t('activities.search')} value={input} onChange={setInput} />
          </CardSlice>
        </Section>
      )}
    </>
  );
  const empty =
    count > 0 ? (
      <EmptyState icon="search-outline" title={t('common.noResult')} />
    ) : (
      <EmptyState icon="people-outline" title={t('activities.noRegistration')} />
    );

  return (
    <List
      items={matches}
      header={header}
      empty={empty}
      onRefresh={onRefresh}
      draw={(registration, index) => (
        <CardSlice first={false} last={index === matches.length - 1}>
          <RegistrationRow {...registration} />
        </CardSlice>
      )}
    />
  );
}

function ShareButton({ activity }: { activity: Activity }) {
  const share = useShareRegistrations();
  return <ShareCsvButton busy={share.isPending} onPress={() => share.mutate(activity)} />;
}

export function RegistrationsScreen({ route }: ScreenProps<'Registrations'>) {
  const { t } = useTranslation();
  const activityQuery = useActivity(route.params.activityId);
  const query = useRegistrations(route.params.activityId);
  const activity = activityQuery.data;
  useRefreshOnFocus('activities');

  return (
    <StackPage
      title={t('activities.registrations')}
      footer={activity && Boolean(query.data?.length) && <ShareButton activity={activity} />}
    >
      {activity ? (
        <Loaded query={query}>
          {(registrations) => (
            <RegistrationList {...{ activity, registrations }} onRefresh={query.refetch} />
          )}
        </Loaded>
      ) : (
        <Loaded query={activityQuery}>
          {() => <EmptyState icon="people-outline" title={t('activities.gone')} />}
        </Loaded>
      )}
    </StackPage>
  );
}
