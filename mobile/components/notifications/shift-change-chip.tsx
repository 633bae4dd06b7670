import { useTranslation } from 'react-i18next';
import { useUnseenShiftChanges } from '@/hooks/notifications';
import type { ShiftChangeKind } from '@/lib/shift-changes';
import { Chip, type Tint } from '../ui/chip';

const tints: Record<ShiftChangeKind, Tint> = {
  added: 'green',
  cancelled: 'neutral',
  removed: 'neutral',
  moved: 'gold',
  changed: 'gold',
};

export function ShiftChangeChip({ kind }: { kind: ShiftChangeKind }) {
  const { t } = useTranslation();
  return <Chip tint={tints[kind]} label={t(`notifications.${kind}`)} />;
}

/** Marks a shift of the member until its change has been seen. */
export function UnseenChangeChip({ shiftId }: { shiftId: string }) {
  const change = useUnseenShiftChanges().changes.find((other) => other.shiftId === shiftId);
  return change?.after ? <ShiftChangeChip kind={change.before ? 'changed' : 'added'} /> : null;
}
