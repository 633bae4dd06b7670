import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { groupBy } from '@tanawub/shared/collections';
import type { PreviewRow } from '@tanawub/shared/imports';
import { useImportFormatter } from '@/hooks/import-text';
import type { StepProps } from '@/hooks/imports';
import { countOutcomes } from '@/lib/imports/summary';
import { Card } from '../ui/card';
import { LineList, linesOf } from '../ui/list';
import { Hint } from '../ui/notice';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { createLine, createRowLines } from './lines';
import { MissingHeading, MissingRow } from './missing-shifts';
import { ConflictQuestion, RelationQuestion, SameShiftQuestion } from './review-questions';
import { StepTitle } from './step-bar';
import { ValueQuestion } from './value-questions';

const TOTALS = [
  ['added', 'primaryText'],
  ['changed', 'accentText'],
  ['missing', 'danger'],
  ['unchanged', 'muted'],
] as const;

const ROW_SECTIONS = ['doubleBooked', 'skipped', 'differences', 'added', 'unchanged'] as const;

function getSection({ outcome, conflict, doubleBooked }: PreviewRow) {
  if (doubleBooked) return 'doubleBooked';
  return outcome === 'changed' || (outcome && conflict) ? 'differences' : outcome;
}

function Summary({ preview }: Pick<StepProps, 'preview'>) {
  const { t } = useTranslation();
  const { formatPeriod } = useImportFormatter();
  const counts = { ...countOutcomes(preview.rows), missing: preview.missing.length };
  return (
    <>
      <StepTitle
        title={preview.period ? formatPeriod(preview.period) : t('imports.noShifts')}
        aside={preview.relation === 'correct' ? t('imports.correctedFile') : undefined}
      />
      <View className="flex-row gap-2 pb-2">
        {TOTALS.map(([total, tone]) => (
          <Card
            key={total}
            accessible
            testID={`import-${total}`}
            className="flex-1 items-center py-1.5"
          >
            <Text variant="title" tone={tone} maxFontSizeMultiplier={1.2}>
              {counts[total]}
            </Text>
            <Text variant="tab" tone="muted">
              {t(`imports.${total}Total`)}
            </Text>
          </Card>
        ))}
      </View>
    </>
  );
}

export function ReviewStep({ session, preview }: StepProps) {
  const { t } = useTranslation();
  const { choices, questions } = session;
  const hasConflictQuestion = ({ key, conflict, outcome }: PreviewRow) =>
    conflict && (!outcome || choices.rows?.[key]?.overwrite !== undefined);
  const skippedLabels = preview.labels.filter(({ choice }) => choice.action === 'skip');
  const hasSkippedLabel = (row: PreviewRow) =>
    skippedLabels.some(({ key }) => key === row.labelKey);
  const sections = groupBy(
    preview.rows.filter((row) => !hasConflictQuestion(row) && !hasSkippedLabel(row)),
    getSection,
  );

  const lines = [
    !preview.relation || choices.relation
      ? createLine('relation', <RelationQuestion session={session} preview={preview} />)
      : [],
    questions
      .filter(({ problem }) => problem === 'repeated_row')
      .map(({ id, rows }) =>
        createLine(id, <ValueQuestion session={session} rows={rows} problem="repeated_row" />),
      ),
    preview.rows
      .filter((row) => row.shifts)
      .map((row) =>
        createLine(`same ${row.key}`, <SameShiftQuestion session={session} row={row} />),
      ),
    preview.rows
      .filter(hasConflictQuestion)
      .map((row) =>
        createLine(`conflict ${row.key}`, <ConflictQuestion session={session} row={row} />),
      ),
    linesOf({
      id: 'missing',
      kind: 'missing',
      heading: () => <MissingHeading session={session} preview={preview} />,
      items: preview.missing,
      draw: (shift) => <MissingRow session={session} shift={shift} />,
    }),
    ROW_SECTIONS.flatMap((section) =>
      createRowLines(
        section,
        <Section title={t(`imports.${section}Section`)} />,
        sections.get(section) ?? [],
        session,
      ),
    ),
  ].flat();

  const header = (
    <>
      <Summary preview={preview} />
      {skippedLabels.length > 0 && (
        <Hint
          text={t('imports.notShifts', {
            count: preview.rows.filter(hasSkippedLabel).length,
            labels: skippedLabels.map(({ text }) => text).join(t('common.comma')),
          })}
          className="pb-2"
        />
      )}
    </>
  );
  return <LineList header={header} items={lines} />;
}
