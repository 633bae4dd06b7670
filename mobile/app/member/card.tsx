import { useTranslation } from 'react-i18next';
import { MembersOnly } from '@/components/account/members-only';
import { EmptyState } from '@/components/ui/states';

export function CardScreen() {
  const { t } = useTranslation();
  return (
    <MembersOnly title={t('common.cardTab')} invitation={t('account.perkCard')}>
      {() => <EmptyState icon="id-card-outline" title={t('common.nothingYet')} />}
    </MembersOnly>
  );
}
