import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  dateOrders,
  transposeDate,
  type PreviewRow,
  type RowChoice,
} from '@tanawub/shared/imports';
import { endsNextDay, getWallDuration, type Hours } from '@tanawub/shared/shift-rules';
import { useImportFormatter } from '@/hooks/import-text';
import type { ImportSession } from '@/hooks/imports';
import { useDateFormatter } from '@/hooks/time';
import { createRowChoices } from '@/lib/imports/choices';
import { listHoursReadings, type Rows } from '@/lib/imports/questions';
import { ChoiceRow } from '../ui/row';
import { QuestionCard, type Action } from './question-card';
import { ResultRow } from './result-row';
import { ValuesSheet } from './values-sheet';

interface Props {
  session: ImportSession;
  rows: Rows;
}

/** The fields that the officer can type again, for each problem with a row's own values. */
export const EDITABLE_FIELDS = {
  bad_date: ['date'],
  wrong_weekday: ['date'],
  distant_date: ['date'],
  bad_time: ['start', 'end'],
  bad_location: ['location'],
  transposed_date: [],
  bad_end_date: [],
  long_shift: [],
  repeated_row: [],
} as const;
export type ValueProblem = keyof typeof EDITABLE_FIELDS;

export const isValueProblem = (problem: string): problem is ValueProblem =>
  problem in EDITABLE_FIELDS;

export function DateOrderQuestion({ session, row }: { session: ImportSession; row: PreviewRow }) {
  const { t } = useTranslation();
  const { formatDate, formatReferences } = useImportFormatter();
  const isOpen = row.problems.includes('date_order');
  return (
    <QuestionCard title={t('imports.whichDate')} detail={formatReferences([row])} isOpen={isOpen}>
      {dateOrders.map((dateOrder, index) => (
        <ChoiceRow
          key={dateOrder}
          title={formatDate(row.readings?.[index] ?? '', 'longDate')}
          detail={t(`imports.${dateOrder}`)}
          chosen={[row.date, row.endDate].includes(row.readings?.[index])}
          onPress={() => session.addAnswer({ dateOrder })}
        />
      ))}
    </QuestionCard>
  );
}

/** Hours that end before they start. They can be confirmed or typed, for all `rows` or for one. */
export function HoursQuestion({ session, rows }: Props) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { formatHours, formatReferences } = useImportFormatter();
  const [mode, setMode] = useState<'typing' | 'rowByRow'>();
  const [{ hoursKey = '', start, end, problems }] = rows;
  const isOpen = problems.includes('doubtful_hours');
  const isChosen = (hours: Hours) => !isOpen && hours.start === start && hours.end === end;
  const readings = listHoursReadings(hoursKey);
  const options = isOpen || readings.some(isChosen) ? readings : [...readings, { start, end }];
  const saveHours = (hours: Hours) =>
    session.addAnswer({ starts: { [hoursKey]: hours.start }, ends: { [hoursKey]: hours.end } });

  return (
    <>
      <QuestionCard
        title={t('imports.whichHours')}
        countText={t('roster.shifts', { count: rows.length })}
        detail={
          isOpen || session.choices.ends?.[hoursKey]
            ? formatReferences(rows)
            : t('imports.rememberedOrigin')
        }
        isOpen={isOpen}
        actions={[
          { label: t('imports.typeHours'), onPress: () => setMode('typing') },
          { label: t('imports.rowByRow'), onPress: () => setMode('rowByRow') },
        ]}
      >
        {options.map((hours) => (
          <ChoiceRow
            key={hours.start + hours.end}
            title={formatHours(hours)}
            detail={t(endsNextDay(hours) ? 'roster.endsNextDay' : 'roster.endsSameDay', {
              length: dates.length(getWallDuration(hours)),
            })}
            chosen={isChosen(hours)}
            onPress={() => saveHours(hours)}
          />
        ))}
        {mode === 'rowByRow' &&
          rows.map((row) => <ResultRow key={row.key} session={session} row={row} />)}
      </QuestionCard>
      {mode === 'typing' && (
        <ValuesSheet
          rows={rows}
          fields={['start', 'end']}
          onSave={(values) => saveHours({ start, end, ...values })}
          onClose={() => setMode(undefined)}
        />
      )}
    </>
  );
}

/** A value that could not be read or trusted. */
export function ValueQuestion({ session, rows, problem }: Props & { problem: ValueProblem }) {
  const { t } = useTranslation();
  const { formatDate, formatHours, formatSlot, formatReferences } = useImportFormatter();
  const [isEditing, setIsEditing] = useState(false);
  const [row] = rows;
  const fields = EDITABLE_FIELDS[problem];
  const answerRows = (choice: RowChoice) => session.addAnswer(createRowChoices(rows, choice));

  function getTitle(): string {
    if (fields[0] === 'date' || problem === 'transposed_date')
      return formatDate(row.date, 'longDate');
    if (fields[0] === 'start') return formatHours(row);
    if (problem === 'repeated_row' || !row.endDate) return formatSlot(row);
    const [from, to] = [
      `${formatDate(row.date)} ${row.start}`,
      `${formatDate(row.endDate)} ${row.end}`,
    ];
    return t('imports.change', { from, to });
  }

  const setDates = (getDate: (date: string) => string) =>
    session.addAnswer({
      rows: Object.fromEntries(rows.map(({ key, date }) => [key, { date: getDate(date) }])),
    });
  const keepDate = { label: t('imports.keepDate'), onPress: () => setDates((date) => date) };
  const offers: Partial<Record<ValueProblem, Action[]>> = {
    wrong_weekday: [keepDate],
    distant_date: [keepDate],
    transposed_date: [
      { label: t('imports.transpose'), onPress: () => setDates(transposeDate) },
      keepDate,
    ],
    long_shift: [{ label: t('imports.splitDays'), onPress: () => answerRows({ splitDays: true }) }],
    bad_end_date: [
      { label: t('imports.ignoreEndDate'), onPress: () => answerRows({ endDate: '' }) },
    ],
  };
  const skip = {
    label: t('imports.skip', { count: rows.length }),
    onPress: () => answerRows({ skip: true }),
  };
  const correct = { label: t('imports.correct'), onPress: () => setIsEditing(true) };

  return (
    <>
      <QuestionCard
        isOpen
        title={getTitle() || t('imports.emptyCell')}
        countText={formatReferences(rows)}
        detail={t(`imports.${problem}`)}
        actions={fields.length > 0 ? [correct, skip] : [skip]}
      >
        {offers[problem]?.map(({ label, onPress }) => (
          <ChoiceRow key={label} title={label} onPress={onPress} />
        ))}
      </QuestionCard>
      {isEditing && (
        <ValuesSheet
          rows={rows}
          fields={fields}
          onSave={answerRows}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
