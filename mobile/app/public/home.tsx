import { useTranslation } from 'react-i18next';
import { TabPage } from '@/components/account/tab-page';
import { EmptyState } from '@/components/ui/states';
import { useTimeWords, useToday } from '@/hooks/time';

export function HomeScreen() {
  const { t } = useTranslation();
  return (
    <TabPage title={t('common.homeTab')} subtitle={useTimeWords().day(useToday(), 'heading')}>
      <EmptyState icon="newspaper-outline" title={t('common.nothingYet')} />
    </TabPage>
  );
}
