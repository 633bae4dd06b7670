import { useTranslation } from 'react-i18next';
import type { LinkedAccount } from '@tanawub/shared/register';
import { Chip } from '../ui/chip';

interface Props {
  account: LinkedAccount | null;
  /** The record's own suspension, which outlasts its account. */
  isSuspended?: boolean;
  /** Without it, an active account with the member role renders nothing. */
  showsVerified?: boolean;
}

export function AccountChip({ account, isSuspended, showsVerified }: Props) {
  const { t } = useTranslation();
  if (isSuspended || account?.status === 'suspended')
    return <Chip tint="red" label={t('register.suspendedFilter')} />;
  if (!account) return <Chip tint="neutral" label={t('register.noneFilter')} />;
  if (account.role === 'officer') return <Chip tint="gold" label={t('users.officerChip')} />;
  return showsVerified && <Chip tint="green" icon="checkmark" label={t('users.verifiedChip')} />;
}
