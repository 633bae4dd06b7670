import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Group, Member } from '@tanawub/shared/members';
import { useGroup, useGroups, useMemberDetails, useMembers } from '@/hooks/members';
import { groupTitle } from '@/lib/names';
import { IconTile } from '../ui/avatar';
import { Icon } from '../ui/icon';
import { PickerSheet } from '../ui/picker-sheet';
import { Row } from '../ui/row';

interface PickerProps<Choice> {
  chosenId?: string | null;
  onChoose: (choice: Choice) => void;
  onClose: () => void;
}

export function GroupPicker({ onChoose, ...props }: PickerProps<Group>) {
  const { t } = useTranslation();
  const { data: groups, error, refetch } = useGroups();
  const data = useMemo(
    () =>
      groups?.map((group) => ({
        id: group.id,
        title: groupTitle(group),
        detail: group.hospital,
        group,
      })),
    [groups],
  );
  return (
    <PickerSheet
      {...props}
      title={t('members.group')}
      options={{ data, error, refetch }}
      onChoose={({ group }) => onChoose(group)}
    />
  );
}

/** The row that shows, and changes, which group a screen is about. */
export function GroupRow({
  groupId,
  onChange,
}: {
  groupId?: string | null;
  onChange: (groupId: string) => void;
}) {
  const { t } = useTranslation();
  const group = useGroup(groupId);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        title={group ? groupTitle(group) : t('members.chooseGroup')}
        detail={group?.hospital}
        leading={<IconTile icon="people-outline" />}
        trailing={<Icon name="chevron-down" size={16} tone="control" />}
        onPress={() => setOpen(true)}
      />
      {open && (
        <GroupPicker
          chosenId={groupId}
          onChoose={({ id }) => onChange(id)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

interface MemberPickerProps extends PickerProps<Member> {
  /** Its members come first. */
  groupId: string | null;
  withoutAccount?: boolean;
}

export function MemberPicker({ groupId, withoutAccount, onChoose, ...props }: MemberPickerProps) {
  const { t } = useTranslation();
  const { data: members, error, refetch } = useMembers();
  const detailsOf = useMemberDetails();

  const data = useMemo(
    () =>
      members
        ?.filter((member) => !(withoutAccount && member.userId))
        .sort((a, b) => Number(b.groupId === groupId) - Number(a.groupId === groupId))
        .map((member) => ({
          id: member.id,
          title: member.fullName,
          detail: detailsOf(member),
          member,
        })),
    [members, groupId, withoutAccount, detailsOf],
  );

  return (
    <PickerSheet
      {...props}
      title={t('members.member')}
      options={{ data, error, refetch }}
      onChoose={({ member }) => onChoose(member)}
    />
  );
}
