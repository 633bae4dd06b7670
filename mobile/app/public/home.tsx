import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newsKinds, type NewsKind } from '@tanawub/shared/news';
import { TabPage } from '@/components/account/tab-page';
import { NewsFeed } from '@/components/news/feed';
import { NextShiftCard } from '@/components/roster/next-shift-card';
import { Segmented } from '@/components/ui/segmented';
import { useMember } from '@/hooks/runtime';
import { useRefreshOnFocus } from '@/hooks/server';
import { useDateFormatter, useToday } from '@/hooks/time';

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  const [kind, setKind] = useState<NewsKind>('announcement');
  useRefreshOnFocus('news');

  return (
    <TabPage title={t('common.homeTab')} subtitle={useDateFormatter().day(useToday(), 'heading')}>
      {member && <NextShiftCard memberId={member.memberId} />}
      <Segmented
        options={newsKinds.map((value) => ({ value, label: t(`news.${value}Tab`) }))}
        value={kind}
        onChange={setKind}
        className="mx-4 mb-3"
      />
      <NewsFeed
        key={kind}
        kind={kind}
        onOpen={(item) => navigation.navigate('News', { newsId: item.id })}
      />
    </TabPage>
  );
}
