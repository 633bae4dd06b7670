import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { groupBy } from '@tanawub/shared/collections';
import type { MemberWithAccount } from '@tanawub/shared/register';
import { plainText } from '@tanawub/shared/spelling';
import { useMemberDetails, useNamesakeDetail } from '@/hooks/members';
import { useMemberSearch } from '@/hooks/register';
import { PickerSheet, type PickerProps } from '../ui/picker-sheet';
import { Segmented } from '../ui/segmented';

interface Props extends PickerProps<MemberWithAccount> {
  /** The group that is listed initially. With null, all groups are listed. */
  groupId: string | null;
  withoutAccount?: boolean;
}

export function MemberPicker({ groupId, withoutAccount, ...pickerProps }: Props) {
  const { t } = useTranslation();
  const [filterGroupId, setFilterGroupId] = useState(groupId ?? undefined);
  const formatDetails = useMemberDetails(filterGroupId);
  const listProps = useMemberSearch({
    groupId: filterGroupId,
    account: withoutAccount ? 'none' : undefined,
  });

  const formatNamesakeDetail = useNamesakeDetail();
  const membersByName = groupBy(listProps.query.data ?? [], ({ fullName }) => plainText(fullName));

  function describeMember(member: MemberWithAccount) {
    const { id, fullName, memberNumber, account } = member;
    const lines = [formatDetails(member)];
    const hasNamesake = (membersByName.get(plainText(fullName))?.length ?? 0) > 1;
    if (hasNamesake && !memberNumber) lines.push(formatNamesakeDetail(id, account?.email));
    return { title: fullName, detail: lines.join('\n') };
  }

  const scopeControl = groupId && (
    <Segmented
      options={[
        { value: groupId, label: t('register.thisGroup') },
        { value: undefined, label: t('register.allGroups') },
      ]}
      value={filterGroupId}
      onChange={setFilterGroupId}
      className="mx-4 mb-2"
    />
  );

  return (
    <PickerSheet
      {...pickerProps}
      {...listProps}
      title={t('members.member')}
      header={scopeControl}
      describeItem={describeMember}
    />
  );
}
