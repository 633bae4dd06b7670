import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { Candidate } from '@tanawub/shared/shift-candidates';
import { useConflictFormatter } from '@/hooks/schedule-conflicts';
import { useDateFormatter } from '@/hooks/time';
import { joinWithDots } from '@/lib/names';
import { Avatar } from '../ui/avatar';
import { Chip } from '../ui/chip';
import { Notice } from '../ui/notice';
import { ChoiceRow } from '../ui/row';

/** On a narrower window, a chip in its own column leaves too little room for the name. */
const MIN_CHIP_COLUMN_WIDTH = 360;
const CONFLICT_ICONS = { rest: 'time-outline', overlap: 'alert-circle' } as const;

interface Props {
  candidate: Candidate;
  /** Tells namesakes and members of other groups apart. */
  identity?: string;
  isChosen: boolean;
  onPress: () => void;
}

export function CandidateRow({ candidate, identity, isChosen, onPress }: Props) {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const { width, fontScale } = useWindowDimensions();
  const hasChipColumn = !identity && width >= MIN_CHIP_COLUMN_WIDTH * fontScale;
  const { fullName, shiftCount, conflict } = candidate;
  const formatRest = (rest: number) =>
    rest === 0
      ? t('manageShifts.noRest')
      : t('manageShifts.rest', { length: formatter.length(rest) });
  const load = joinWithDots(
    t('roster.shifts', { count: shiftCount }),
    conflict?.kind === 'rest' && formatRest(conflict.rest),
  );
  const chip = conflict ? (
    <Chip tint="gold" icon={CONFLICT_ICONS[conflict.kind]} label={t(`swaps.${conflict.kind}`)} />
  ) : (
    <Chip tint={isChosen ? 'raised' : 'green'} label={t('swaps.free')} />
  );

  return (
    <ChoiceRow
      testID="candidate-row"
      title={fullName}
      detail={identity ? `${load}\n${identity}` : load}
      chosen={isChosen}
      leading={<Avatar name={fullName} kind={isChosen ? 'marked' : 'plain'} />}
      titleAccessory={!hasChipColumn && <View className="grow items-end">{chip}</View>}
      trailing={hasChipColumn && <View className="max-w-[40%]">{chip}</View>}
      onPress={onPress}
    />
  );
}

/** Warns of the overlap or the short rest that the shift would give `candidate`. */
export function CandidateWarning({ candidate }: { candidate: Candidate | undefined }) {
  const formatConflict = useConflictFormatter();
  if (!candidate?.conflict) return null;
  return <Notice icon="warning" text={formatConflict(candidate.conflict, candidate.fullName)} />;
}
