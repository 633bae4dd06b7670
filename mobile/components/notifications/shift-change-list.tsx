import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { OwnShiftChange, ShiftSnapshot } from '@tanawub/shared/notifications';
import { hoursText } from '@tanawub/shared/shift-rules';
import { leftToRight } from '@tanawub/shared/spelling';
import { getMonth } from '@tanawub/shared/time';
import { useRoster } from '@/hooks/roster';
import { useDateFormatter } from '@/hooks/time';
import { getShiftChangeKind } from '@/lib/shift-changes';
import { LinkButton } from '../ui/button';
import { Touch } from '../ui/touch';
import { ComparisonLine, ShiftLine } from './detail-lines';
import { ShiftChangeChip } from './shift-change-chip';

const COLLAPSED_CHANGE_COUNT = 4;

const formatHours = (shift: ShiftSnapshot) => leftToRight(hoursText(shift));

function HoursAndLocation({ before, after }: { before: ShiftSnapshot; after: ShiftSnapshot }) {
  if (formatHours(before) === formatHours(after) && before.location === after.location)
    return <ShiftLine shift={after} />;
  return (
    <>
      <ComparisonLine before={formatHours(before)} after={formatHours(after)} />
      <ComparisonLine before={before.location} after={after.location} />
    </>
  );
}

function ShiftChangeRow({ change, onOpen }: { change: OwnShiftChange; onOpen: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useDateFormatter();
  const { data: roster } = useRoster();
  const { shiftId, before, after } = change;
  const shift = after ?? before;
  if (!shift) return null;

  const formatDate = (snapshot: ShiftSnapshot | null) =>
    snapshot ? formatter.day(snapshot.date, 'short') : t('notifications.noShift');
  const month = roster && shift.date < roster.from ? getMonth(shift.date) : undefined;

  function openShift() {
    onOpen();
    navigation.navigate('Shift', { shiftId, month });
  }

  return (
    <Touch
      testID="shift-change"
      onPress={openShift}
      className="min-h-11 flex-row items-center gap-2 py-1"
    >
      <View className="flex-1">
        <ComparisonLine before={formatDate(before)} after={formatDate(after)} />
        <HoursAndLocation before={before ?? shift} after={shift} />
      </View>
      <ShiftChangeChip kind={getShiftChangeKind(change)} />
    </Touch>
  );
}

/** `onOpen` is called when a row opens its shift. */
export function ShiftChangeList({
  changes,
  onOpen,
}: {
  changes: OwnShiftChange[];
  onOpen: () => void;
}) {
  const { t } = useTranslation();
  const [isExpanded, setExpanded] = useState(false);
  const visibleChanges = isExpanded ? changes : changes.slice(0, COLLAPSED_CHANGE_COUNT);
  return (
    <View className="pb-2">
      {visibleChanges.map((change) => (
        <ShiftChangeRow key={change.shiftId} change={change} onOpen={onOpen} />
      ))}
      {visibleChanges.length < changes.length && (
        <LinkButton
          icon="chevron-down"
          label={t('notifications.showAll')}
          onPress={() => setExpanded(true)}
          className="self-start"
        />
      )}
    </View>
  );
}
