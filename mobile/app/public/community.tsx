import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StandingNotice } from '@/components/account/standing';
import { TabPage } from '@/components/account/tab-page';
import { ActivityList } from '@/components/activities/activity-list';
import { About } from '@/components/association/about';
import { DocumentList } from '@/components/documents/document-list';
import { Scroll } from '@/components/ui/page';
import { Segmented } from '@/components/ui/segmented';
import { useGroup } from '@/hooks/members';
import { useMember, useUser } from '@/hooks/runtime';
import { groupTitle } from '@/lib/names';
import type { TabRoutes } from '@/lib/routes';

export function CommunityScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabRoutes, 'Community'>) {
  const { t } = useTranslation();
  const user = useUser();
  const member = useMember();
  const group = useGroup(member?.groupId);
  // A guest who signs in to register stays on the activities.
  const [selectedSection, setSelectedSection] = useState(member ? 'documents' : 'activities');
  const section = route.params?.section ?? selectedSection;
  const title = t('common.communityTab');

  function selectSection(nextSection: string) {
    setSelectedSection(nextSection);
    navigation.setParams({ section: undefined });
  }

  if (user && user.status !== 'active') {
    return (
      <TabPage title={title} subtitle={t('account.membersOnly')}>
        <Scroll>
          <StandingNotice user={user} />
        </Scroll>
      </TabPage>
    );
  }

  const activities = {
    value: 'activities',
    label: t('activities.title'),
    subtitle: t('activities.subtitle'),
    Part: ActivityList,
  };
  const parts = [
    ...(member
      ? [
          {
            value: 'documents',
            label: t('documents.title'),
            subtitle: groupTitle(group) || member.service,
            Part: DocumentList,
          },
        ]
      : []),
    activities,
    {
      value: 'about',
      label: t('association.about'),
      subtitle: t('association.subtitle'),
      Part: About,
    },
  ];
  const { value, subtitle, Part } = parts.find((part) => part.value === section) ?? activities;

  return (
    <TabPage title={title} subtitle={subtitle}>
      <Segmented options={parts} value={value} onChange={selectSection} className="mx-4 mb-3" />
      <Part />
    </TabPage>
  );
}
