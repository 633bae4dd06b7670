import { useTranslation } from 'react-i18next';
import type { OwnShiftChange } from '@tanawub/shared/notifications';
import { useUnseenShiftChanges } from '@/hooks/notifications';
import { getShiftChangeKind, type ShiftChangeKind } from '@/lib/shift-changes';
import { Chip, type Tint } from '../ui/chip';

const tints: Record<ShiftChangeKind, Tint> = {
  added: 'green',
  removed: 'neutral',
  moved: 'gold',
  changed: 'gold',
};

export function ShiftChangeChip({ change }: { change: OwnShiftChange }) {
  const { t } = useTranslation();
  const kind = getShiftChangeKind(change);
  return <Chip tint={tints[kind]} label={t(`notifications.${kind}`)} />;
}

/** Marks a shift of the member until its change has been seen. */
export function UnseenChangeChip({ shiftId }: { shiftId: string }) {
  const change = useUnseenShiftChanges().changes.find((other) => other.shiftId === shiftId);
  return change?.after ? <ShiftChangeChip change={change} /> : null;
}
