import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { accountFilters, type MemberFilter } from '@tanawub/shared/register';
import { useGroup } from '@/hooks/members';
import { groupTitle } from '@/lib/names';
import { RowCard } from '../ui/card';
import { FilterButton } from '../ui/filter-button';
import { ChoiceRow } from '../ui/row';
import { Sheet } from '../ui/sheet';
import { GroupPicker } from './group-picker';

export type MemberFilterValues = Pick<MemberFilter, 'groupId' | 'account'>;

interface Props {
  filter: MemberFilterValues;
  onChange: (filter: MemberFilterValues) => void;
}

export function MemberFilters({ filter: { groupId, account }, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2 px-4 pb-2 pt-1">
      <FilterButton
        label={t('members.group')}
        value={groupTitle(useGroup(groupId))}
        onClear={() => onChange({ account })}
      >
        {(closeSheet) => (
          <GroupPicker
            onChoose={(group) => onChange({ account, groupId: group.id })}
            onClose={closeSheet}
          />
        )}
      </FilterButton>
      <FilterButton
        label={t('settings.account')}
        value={account && t(`register.${account}Filter`)}
        onClear={() => onChange({ groupId })}
      >
        {(closeSheet) => (
          <Sheet title={t('settings.account')} onClose={closeSheet}>
            <RowCard>
              {accountFilters.map((value) => (
                <ChoiceRow
                  key={value}
                  title={t(`register.${value}Filter`)}
                  onPress={() => {
                    closeSheet();
                    onChange({ groupId, account: value });
                  }}
                />
              ))}
            </RowCard>
          </Sheet>
        )}
      </FilterButton>
    </View>
  );
}
