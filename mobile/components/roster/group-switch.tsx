import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Group } from '@tanawub/shared/members';
import { getMonth } from '@tanawub/shared/time';
import { useGroups } from '@/hooks/members';
import { useRoster } from '@/hooks/roster';
import { useMember } from '@/hooks/runtime';
import { useDateFormatter, useToday } from '@/hooks/time';
import { formatGroupWithHospital } from '@/lib/names';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touch } from '../ui/touch';

const LABEL_FIELDS = ['service', 'name', 'hospital'] as const;

/** Returns the first field of `group` whose value differs between all `groups`. */
function getDistinctLabel(group: Group, groups: Group[]): string {
  const field = LABEL_FIELDS.find(
    (name) => new Set(groups.map((other) => other[name])).size === groups.length,
  );
  return field ? group[field] : formatGroupWithHospital(group);
}

interface Props {
  groupIds: string[];
  value: string | undefined;
  onChange: (groupId: string) => void;
}

/** Selects one of the member's rosters. A rotation that is still ahead shows its first month. */
export function GroupSwitch({ groupIds, value, onChange }: Props) {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const currentMonth = getMonth(useToday());
  const memberId = useMember()?.memberId ?? '';
  const ownShifts = useRoster().data?.getMemberShifts(memberId) ?? [];
  const { data: allGroups = [] } = useGroups();
  const groups = groupIds.flatMap((id) => allGroups.find((group) => group.id === id) ?? []);

  function renderChip(group: Group) {
    const isSelected = group.id === value;
    const firstDate = ownShifts.find((shift) => shift.groupId === group.id)?.date;
    return (
      <Touch
        key={group.id}
        role="radio"
        feel="button"
        aria-checked={isSelected}
        onPress={() => onChange(group.id)}
        className="min-h-11 min-w-11 justify-center"
      >
        <View
          className={clsx(
            'min-h-7 flex-row items-center gap-1 rounded-chip border px-2',
            isSelected ? 'border-primary-text bg-primary-soft' : 'border-control bg-surface',
          )}
        >
          {isSelected && <Icon name="checkmark" size={14} tone="primaryText" />}
          <Text variant="caption" tone={isSelected ? 'primaryText' : 'text'}>
            {getDistinctLabel(group, groups)}
          </Text>
          {firstDate && getMonth(firstDate) > currentMonth && (
            <Text variant="caption" tone="muted">
              {`· ${formatter.day(firstDate, 'shortMonth')}`}
            </Text>
          )}
        </View>
      </Touch>
    );
  }

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('members.group')}
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-2"
    >
      {groups.map(renderChip)}
    </ScrollView>
  );
}
