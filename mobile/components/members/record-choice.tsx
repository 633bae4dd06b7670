import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { byId } from '@tanawub/shared/collections';
import type { MemberWithAccount } from '@tanawub/shared/register';
import { useMemberDetails } from '@/hooks/members';
import { Avatar, IconTile } from '../ui/avatar';
import { RowCard } from '../ui/card';
import { ChoiceRow, LinkRow } from '../ui/row';
import { AccountChip } from './account-chip';
import { MemberPicker } from './member-picker';

interface Props {
  suggestions: MemberWithAccount[];
  /** The group that the search lists initially. */
  groupId: string | null;
  /** Limits the search to records that have no account. */
  withoutAccount: boolean;
  selection?: MemberWithAccount;
  onSelect: (member: MemberWithAccount) => void;
  /** More rows, after the suggestions. */
  children?: ReactNode;
}

/** Selects a suggested member record, or another one by search. */
export function RecordChoice({
  suggestions,
  selection,
  onSelect,
  children,
  ...searchProps
}: Props) {
  const { t } = useTranslation();
  const formatDetails = useMemberDetails();
  const [isSearching, setIsSearching] = useState(false);
  const candidatesById = byId(selection ? [...suggestions, selection] : suggestions);

  return (
    <>
      <RowCard>
        {[...candidatesById.values()].map((member) => (
          <ChoiceRow
            key={member.id}
            title={member.fullName}
            titleAccessory={
              (member.suspended || member.account) && (
                <AccountChip
                  showsVerified
                  account={member.account}
                  isSuspended={member.suspended}
                />
              )
            }
            detail={formatDetails(member)}
            leading={
              <Avatar
                name={member.fullName}
                kind={member.id === selection?.id ? 'marked' : 'plain'}
              />
            }
            chosen={member.id === selection?.id}
            onPress={() => onSelect(member)}
          />
        ))}
        {children}
        <LinkRow
          title={t('members.searchRegister')}
          leading={<IconTile icon="search-outline" />}
          onPress={() => setIsSearching(true)}
        />
      </RowCard>
      {isSearching && (
        <MemberPicker {...searchProps} onChoose={onSelect} onClose={() => setIsSearching(false)} />
      )}
    </>
  );
}
