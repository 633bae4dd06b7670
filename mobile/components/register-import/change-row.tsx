import { useTranslation } from 'react-i18next';
import type { RegisterChange } from '@tanawub/shared/register-import';
import { leftToRight } from '@tanawub/shared/spelling';
import { useGroup } from '@/hooks/members';
import { groupTitle, joinWithDots } from '@/lib/names';
import { Avatar } from '../ui/avatar';
import { Row } from '../ui/row';

function useValueTexts({ fullName, memberStatus, memberNumber, groupId }: RegisterChange['after']) {
  const { t } = useTranslation();
  const group = useGroup(groupId);
  return {
    name: fullName,
    status: t(`members.${memberStatus}Short`),
    number: memberNumber && leftToRight(memberNumber),
    group: groupTitle(group),
    hospital: group?.hospital,
  };
}

/** A new record with its values, or an existing one with each value that changes. */
export function ChangeRow({ change: { before, after } }: { change: RegisterChange }) {
  const { t } = useTranslation();
  const oldTexts = Object.values(useValueTexts(before ?? after));
  const newTexts = useValueTexts(after);
  const differences = Object.values(newTexts).flatMap((newText, index) =>
    newText === oldTexts[index]
      ? []
      : t('registerImport.difference', {
          before: oldTexts[index] ?? t('registerImport.noNumber'),
          after: newText ?? '',
        }),
  );
  return (
    <Row
      testID="register-change"
      title={after.fullName}
      detail={
        before
          ? differences.join('\n')
          : `${joinWithDots(newTexts.status, newTexts.number)}\n${joinWithDots(newTexts.group, newTexts.hospital)}`
      }
      leading={<Avatar name={after.fullName} />}
    />
  );
}
