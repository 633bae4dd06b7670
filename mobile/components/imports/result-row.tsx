import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PreviewRow } from '@tanawub/shared/imports';
import { useImportFormatter } from '@/hooks/import-text';
import type { ImportSession } from '@/hooks/imports';
import { createRowChoices } from '@/lib/imports/choices';
import { joinWithDots } from '@/lib/names';
import { Chip } from '../ui/chip';
import { Row } from '../ui/row';
import { ConfirmSheet } from '../ui/sheet';
import { RowSheet } from './row-sheet';

const OUTCOME_TINTS = {
  added: 'green',
  changed: 'gold',
  unchanged: 'neutral',
  skipped: 'neutral',
} as const;
const CONFLICT_ICONS = { swap: 'swap-horizontal', edit: 'pencil', cancellation: 'close' } as const;

/** A row as the import will write it. A tap corrects it, or offers to undo the change that it keeps. */
export function ResultRow({ session, row }: { session: ImportSession; row: PreviewRow }) {
  const { t } = useTranslation();
  const { formatDate, formatHours } = useImportFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const { outcome } = row;
  const getName = (memberId = '') => session.members.get(memberId)?.fullName ?? row.memberName;
  const before = (outcome === 'changed' && row.before) || { ...row, assigneeId: row.memberId };
  const keptChange = outcome === 'unchanged' ? row.conflict : undefined;

  const formatChange = (from: string, to: string) =>
    from === to ? to : t('imports.change', { from, to });
  const detail = joinWithDots(
    formatChange(formatDate(before.date), formatDate(row.date)),
    formatChange(formatHours(before), formatHours(row)),
    formatChange(before.location, row.location),
    keptChange === 'swap' && t('imports.fileSays', { name: row.memberName }),
    row.doubleBooked && t('imports.overlaps'),
  );
  const overwriteLabel = t(
    keptChange === 'cancellation' ? 'imports.restore' : 'imports.followFile',
  );

  return (
    <>
      <Row
        testID="import-row"
        title={
          formatChange(getName(before.assigneeId), getName(row.memberId)) || t('imports.emptyCell')
        }
        detail={detail}
        trailing={
          outcome && (
            <View className="max-w-[40%]">
              <Chip
                tint={OUTCOME_TINTS[outcome]}
                icon={keptChange && CONFLICT_ICONS[keptChange]}
                label={keptChange ? t(`imports.${keptChange}Kept`) : t(`imports.${outcome}Chip`)}
              />
            </View>
          )
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && keptChange && (
        <ConfirmSheet
          title={t(`imports.${keptChange}Kept`)}
          text={t(`imports.${keptChange}Conflict`)}
          actions={[
            {
              label: overwriteLabel,
              onPress: () => session.addAnswer(createRowChoices([row], { overwrite: true })),
            },
          ]}
          onClose={() => setIsOpen(false)}
        />
      )}
      {isOpen && !keptChange && (
        <RowSheet session={session} row={row} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
