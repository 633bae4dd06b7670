import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toggled } from '@tanawub/shared/collections';
import { useGroupSearch, useGroupsSummary } from '@/hooks/members';
import { groupTitle } from '@/lib/names';
import { Button } from '../ui/button';
import type { Bound } from '../ui/form-field';
import { ChoiceRow } from '../ui/row';
import { SearchedList } from '../ui/searched-list';
import { SelectField } from '../ui/select-field';
import { Sheet } from '../ui/sheet';

/** A form's choice of one or more groups. */
export function GroupsField<Typed extends FieldValues, Checked>(bound: Bound<Typed, Checked>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController(bound);
  const ids: string[] = field.value;
  const groups = useGroupSearch();
  const formatGroups = useGroupsSummary();
  const label = t('members.groups');
  const addShown = () =>
    field.onChange([...new Set([...ids, ...(groups.query.data ?? []).map(({ id }) => id)])]);

  return (
    <SelectField label={label} value={formatGroups(ids)} error={fieldState.error?.message}>
      {(close) => (
        <Sheet tall title={label} onClose={close}>
          <SearchedList
            {...groups}
            draw={(group) => (
              <ChoiceRow
                several
                title={groupTitle(group)}
                detail={group.hospital}
                chosen={ids.includes(group.id)}
                onPress={() => field.onChange(toggled(ids, group.id))}
              />
            )}
          />
          <View className="flex-row gap-2 px-4 py-3">
            <Button
              kind="outlined"
              label={t('common.selectAll')}
              onPress={addShown}
              className="flex-1"
            />
            <Button label={t('common.done')} onPress={close} className="flex-1" />
          </View>
        </Sheet>
      )}
    </SelectField>
  );
}
