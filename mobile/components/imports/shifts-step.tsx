import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { groupBy } from '@tanawub/shared/collections';
import type { StepProps } from '@/hooks/imports';
import { LineList, linesOf, type Line } from '../ui/list';
import { Section } from '../ui/section';
import { LabelRow } from './label-row';
import { createLine, createRowLines } from './lines';
import { StepTitle } from './step-bar';
import { DateOrderQuestion, HoursQuestion, isValueProblem, ValueQuestion } from './value-questions';

export function ShiftsStep({ session, preview }: StepProps) {
  const { t } = useTranslation();
  const questions = session.questions.filter(({ step }) => step === 'shifts');
  const rowsByLabel = groupBy(preview.rows, (row) => row.labelKey);
  const activeRows = preview.rows.filter((row) => row.outcome !== 'skipped');
  const rowsByHours = groupBy(
    activeRows.filter((row) => row.hoursKey),
    (row) => row.hoursKey,
  );

  function getTitle(): string {
    const count = questions.length;
    if (count === 0) return t('imports.shiftsReady');
    const areAllLabels = questions.every(({ problem }) => problem === 'unknown_hours');
    if (!areAllLabels) return t('imports.pointsToCheck', { count });
    const hasPostColumns = preview.source?.layout === 'dates-by-posts';
    return t(hasPostColumns ? 'imports.columnsNeedHours' : 'imports.labelsNeedHours', { count });
  }

  const lines: Line[] = [
    ...linesOf({
      id: 'labels',
      kind: 'label',
      heading: () => <View className="h-px" />,
      items: preview.labels.map((label) => ({ id: `label ${label.key}`, label })),
      draw: ({ label }) => (
        <LabelRow
          key={label.key}
          session={session}
          label={label}
          cellCount={rowsByLabel.get(label.key)?.length ?? 0}
        />
      ),
    }),
    createLine('gap', <View className={preview.labels.length > 0 ? 'h-2' : 'h-px'} />),
    ...activeRows
      .filter((row) => row.readings)
      .slice(0, 1)
      .map((row) => createLine('date order', <DateOrderQuestion session={session} row={row} />)),
    ...[...rowsByHours].map(([key, rows]) =>
      createLine(`hours ${key}`, <HoursQuestion session={session} rows={rows} />),
    ),
    ...questions.flatMap(({ id, problem, rows }) =>
      isValueProblem(problem)
        ? createLine(id, <ValueQuestion {...{ session, rows, problem }} />)
        : [],
    ),
    ...createRowLines(
      'answered',
      <Section title={t('imports.answeredRows')} />,
      preview.rows.filter((row) => row.remembered ?? session.choices.rows?.[row.key]),
      session,
    ),
  ];
  return <LineList header={<StepTitle title={getTitle()} />} items={lines} />;
}
