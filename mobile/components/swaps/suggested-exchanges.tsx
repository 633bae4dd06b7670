import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Shift } from '@tanawub/shared/roster';
import { getDuration, isNightShift, isWeekendShift } from '@tanawub/shared/shift-rules';
import { suggestExchanges, type SuggestedExchange } from '@tanawub/shared/swap-suggestions';
import { useNamesakeDetails, type SwapDraft } from '@/hooks/swap-draft';
import { useSwaps } from '@/hooks/swaps';
import { useDateFormatter, useNow } from '@/hooks/time';
import { useWeekendDays } from '@/hooks/weekend-days';
import { Hours } from '../roster/hours';
import { Avatar } from '../ui/avatar';
import { RowCard } from '../ui/card';
import { Chevron } from '../ui/icon';
import { Hint } from '../ui/notice';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { Touch } from '../ui/touch';

const SUGGESTION_COUNT = 3;

/** Returns the key of the `swaps` phrase that says what the two shifts have in common. */
function getLikeness(shifts: [Shift, Shift], weekendDays: readonly number[]) {
  const areWeekendShifts = shifts.every((shift) => isWeekendShift(shift, weekendDays));
  if (shifts.every(isNightShift)) return areWeekendShifts ? 'weekendNightToo' : 'nightToo';
  if (areWeekendShifts) return 'weekendToo';
  return getDuration(shifts[0]) === getDuration(shifts[1]) ? 'sameLength' : 'bothRested';
}

interface Props {
  draft: SwapDraft;
  onSelect: (suggestion: SuggestedExchange) => void;
}

export function SuggestedExchanges({ draft, onSelect }: Props) {
  const { roster, shift: givenShift, previousSwap } = draft;
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const formatNamesake = useNamesakeDetails(roster);
  const now = useNow();
  const weekendDays = useWeekendDays();
  const { data: swaps } = useSwaps();

  const suggestions = useMemo(() => {
    const failedSwaps = swaps?.filter(
      ({ id, fromShiftId, status }) =>
        id === previousSwap?.id || (fromShiftId === givenShift.id && status === 'declined'),
    );
    return suggestExchanges(roster, givenShift, {
      now,
      weekendDays,
      excludedMemberIds: new Set(failedSwaps?.map((swap) => swap.toMemberId)),
      limit: SUGGESTION_COUNT,
    });
  }, [roster, givenShift, previousSwap, swaps, now, weekendDays]);

  function renderRow({ colleague, shift }: SuggestedExchange) {
    const namesakeDetails = formatNamesake(colleague);
    return (
      <Touch
        key={shift.id}
        testID="suggestion"
        onPress={() => onSelect({ colleague, shift })}
        className="flex-row items-center gap-3 py-3.5 pe-3 ps-4"
      >
        <Avatar name={colleague.fullName} />
        <View className="flex-1 gap-0.5">
          <Text weight="medium">{colleague.fullName}</Text>
          {namesakeDetails ? (
            <Text variant="small" tone="muted">
              {namesakeDetails}
            </Text>
          ) : null}
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="small" weight="bold">
              {formatter.day(shift.date, 'short')}
            </Text>
            <Hours of={shift} variant="small" />
            <Text variant="small" tone="muted" className="shrink">
              {shift.location}
            </Text>
          </View>
          <Hint
            icon="checkmark-circle"
            tone="primaryText"
            text={t(`swaps.${getLikeness([givenShift, shift], weekendDays)}`)}
          />
        </View>
        <Chevron />
      </Touch>
    );
  }

  return (
    <Section
      title={t('swaps.bestExchanges')}
      aside={suggestions.length > 0 ? t('swaps.wouldTake') : undefined}
    >
      <RowCard>
        {suggestions.map(renderRow)}
        {suggestions.length === 0 && (
          <Text tone="muted" align="center" className="p-4">
            {t('swaps.noSuggestion')}
          </Text>
        )}
      </RowCard>
    </Section>
  );
}
