import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { byId } from '@tanawub/shared/collections';
import type { Member } from '@tanawub/shared/members';
import { useMemberDetails } from '@/hooks/members';
import { Avatar, IconTile } from '../ui/avatar';
import { RowCard } from '../ui/card';
import { ChoiceRow, LinkRow } from '../ui/row';
import { MemberPicker } from './member-picker';

export type RecordSelection = Member | 'new';

interface Props {
  suggestions: Member[];
  /** The group that the search lists initially. */
  groupId: string | null;
  selection?: RecordSelection;
  onSelect: (selection: RecordSelection) => void;
}

/** Selects a suggested member record, another unlinked record, or a new one. */
export function RecordChoice({ suggestions, groupId, selection, onSelect }: Props) {
  const { t } = useTranslation();
  const formatDetails = useMemberDetails();
  const [isSearching, setIsSearching] = useState(false);
  const selectedMember = selection === 'new' ? undefined : selection;
  const candidatesById = byId(selectedMember ? [...suggestions, selectedMember] : suggestions);

  return (
    <>
      <RowCard>
        {[...candidatesById.values()].map((member) => (
          <ChoiceRow
            key={member.id}
            title={member.fullName}
            detail={formatDetails(member)}
            leading={<Avatar name={member.fullName} />}
            chosen={member.id === selectedMember?.id}
            onPress={() => onSelect(member)}
          />
        ))}
        <ChoiceRow
          title={t('members.newRecord')}
          leading={<IconTile icon="person-add-outline" />}
          chosen={selection === 'new'}
          onPress={() => onSelect('new')}
        />
        <LinkRow
          title={t('members.searchRegister')}
          leading={<IconTile icon="search-outline" />}
          onPress={() => setIsSearching(true)}
        />
      </RowCard>
      {isSearching && (
        <MemberPicker
          withoutAccount
          groupId={groupId}
          onChoose={onSelect}
          onClose={() => setIsSearching(false)}
        />
      )}
    </>
  );
}
