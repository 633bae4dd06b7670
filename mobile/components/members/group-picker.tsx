import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Group } from '@tanawub/shared/members';
import { useGroup, useGroupSearch } from '@/hooks/members';
import { groupTitle } from '@/lib/names';
import { IconTile } from '../ui/avatar';
import { Icon } from '../ui/icon';
import { PickerSheet, type PickerProps } from '../ui/picker-sheet';
import { Row } from '../ui/row';
import { EmptyState } from '../ui/states';

export function GroupPicker(pickerProps: PickerProps<Group>) {
  const { t } = useTranslation();
  const listProps = useGroupSearch();
  return (
    <PickerSheet
      {...pickerProps}
      {...listProps}
      title={t('members.group')}
      empty={<EmptyState icon="business-outline" title={t('register.noGroup')} />}
      describeItem={(group) => ({ title: groupTitle(group), detail: group.hospital })}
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
