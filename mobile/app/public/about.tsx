import { useTranslation } from 'react-i18next';
import { About } from '@/components/association/about';
import { StackPage } from '@/components/ui/page';

export function AboutScreen() {
  return (
    <StackPage title={useTranslation().t('association.about')}>
      <About />
    </StackPage>
  );
}
