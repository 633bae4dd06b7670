import { useTranslation } from 'react-i18next';
import { useMemberDetails } from '@/hooks/members';
import { useSimilarMembers } from '@/hooks/register';
import { Notice } from '../ui/notice';

/** Warns when a record other than `memberId` has `fullName` or a near spelling of it. */
export function NamesakeNotice({ fullName, memberId }: { fullName: string; memberId: string }) {
  const { t } = useTranslation();
  const formatDetails = useMemberDetails();
  const namesake = useSimilarMembers(fullName).data?.find(({ id }) => id !== memberId);
  if (!namesake) return null;
  return (
    <Notice
      text={`${t('register.namesake', { name: namesake.fullName })}\n${formatDetails(namesake)}`}
    />
  );
}
