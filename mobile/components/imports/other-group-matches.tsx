import { useTranslation } from 'react-i18next';
import type { ImportChoices, OpenName } from '@tanawub/shared/imports';
import type { Member } from '@tanawub/shared/members';
import { useMemberDetails } from '@/hooks/members';
import { NameChecklist, type ChecklistItem } from './name-checklist';

interface Props {
  names: OpenName[];
  members: Map<string, Member>;
  onAnswer: (choices: ImportChoices) => void;
}

/** Assigns several unknown names to members of other groups, as needed around a rotation. */
export function OtherGroupMatches({ names, members, onAnswer }: Props) {
  const { t } = useTranslation();
  const formatDetails = useMemberDetails();

  const items = names.flatMap(({ key, name, otherGroupMemberId }): ChecklistItem[] => {
    const member = otherGroupMemberId && members.get(otherGroupMemberId);
    if (!member) return [];
    const choice = { action: 'assign', memberId: member.id } as const;
    return [{ id: key, name, detail: formatDetails(member), choice, isCheckedByDefault: true }];
  });

  if (items.length < 2) return null;
  return (
    <NameChecklist
      title={t('imports.otherGroupMatches')}
      icon="shuffle-outline"
      items={items}
      formatSubmitLabel={(count) => t('imports.useRecords', { count })}
      onAnswer={onAnswer}
    />
  );
}
