import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ExistingShift, PreviewRow } from '@tanawub/shared/imports';
import type { Member } from '@tanawub/shared/members';
import { useRowSummary, type ImportRun } from '@/hooks/imports';
import { joinWithDots } from '@/lib/names';
import { Chip } from '../ui/chip';
import { Icon } from '../ui/icon';
import { Row } from '../ui/row';
import { Segmented } from '../ui/segmented';

/** A row that needs nothing more, with what it replaces or leaves standing. */
export function SettledRow({ row, members }: { row: PreviewRow; members: Map<string, Member> }) {
  const { t } = useTranslation();
  const summaryOf = useRowSummary();
  const [existing] = row.shifts ?? [];
  const shift =
    existing &&
    joinWithDots(
      members.get(existing.assigneeId)?.fullName,
      summaryOf(existing),
      existing.cancelled && t('imports.wasCancelled'),
    );
  const history =
    shift && t(row.outcome === 'changed' ? 'imports.before' : 'imports.stands', { shift });
  const skipped = row.outcome === 'skipped';

  return (
    <Row
      testID="import-row"
      title={members.get(row.memberId ?? '')?.fullName ?? row.memberName}
      detail={[summaryOf(row), history].filter(Boolean).join('\n')}
      trailing={
        row.doubleBooked ? (
          <Chip tint="gold" label={t('imports.line', { line: String(row.line) })} />
        ) : (
          <Icon name={skipped ? 'remove' : 'checkmark'} tone={skipped ? 'muted' : 'primaryText'} />
        )
      }
    />
  );
}

/** Keep or Cancel, for one missing shift or for all of them. */
export function FateChoice({
  shifts,
  run,
  className,
}: {
  shifts: ExistingShift[];
  run: ImportRun;
  className: string;
}) {
  const { t } = useTranslation();
  const fates = ['keep', 'cancel'] as const;
  const ids = shifts.map((shift) => shift.id);
  return (
    <Segmented
      label={t('imports.missing')}
      options={fates.map((value) => ({
        value,
        label: t(`imports.${value}${ids.length > 1 ? 'All' : ''}`),
      }))}
      value={fates.find((fate) => ids.every((id) => run.missing[id] === fate))}
      onChange={(fate) => run.decideMissing(ids, fate)}
      className={className}
    />
  );
}

export function MissingRow({
  shift,
  members,
  run,
}: {
  shift: ExistingShift;
  members: Map<string, Member>;
  run: ImportRun;
}) {
  const summaryOf = useRowSummary();
  return (
    <View testID="import-missing">
      <Row title={members.get(shift.assigneeId)?.fullName ?? ''} detail={summaryOf(shift)} />
      <FateChoice shifts={[shift]} run={run} className="mx-4 mb-3 border border-border" />
    </View>
  );
}
