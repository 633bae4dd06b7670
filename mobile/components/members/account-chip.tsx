import { useTranslation } from 'react-i18next';
import type { LinkedAccount } from '@tanawub/shared/register';
import { Chip } from '../ui/chip';

/** Renders nothing for the usual case, an active account with the member role. */
export function AccountChip({ account }: { account: LinkedAccount | null }) {
  const { t } = useTranslation();
  if (!account) return <Chip tint="neutral" label={t('register.noneFilter')} />;
  if (account.status === 'suspended')
    return <Chip tint="red" label={t('register.suspendedFilter')} />;
  if (account.role === 'officer') return <Chip tint="gold" label={t('users.officerChip')} />;
  return null;
}
