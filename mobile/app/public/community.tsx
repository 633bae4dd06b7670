import { useTranslation } from 'react-i18next';
import { TabPage } from '@/components/account/tab-page';
import { EmptyState } from '@/components/ui/states';

export function CommunityScreen() {
  const { t } = useTranslation();
  return (
    <TabPage title={t('common.communityTab')}>
      <EmptyState icon="people-outline" title={t('common.nothingYet')} />
    </TabPage>
  );
}
