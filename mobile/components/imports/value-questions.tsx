import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dateOrders, type Cells } from '@tanawub/shared/imports';
import { hoursText, getWallDuration } from '@tanawub/shared/shift-rules';
import { leftToRight } from '@tanawub/shared/spelling';
import { useDateFormatter } from '@/hooks/time';
import { afternoonEnd, forRows } from '@/lib/imports';
import { Button } from '../ui/button';
import { ChoiceRow } from '../ui/row';
import { TextField } from '../ui/text-field';
import { QuestionCard, type QuestionProps } from './question-card';

export function DateOrderQuestion(props: QuestionProps) {
  const { t } = useTranslation();
  const words = useDateFormatter();
  const { readings } = props.question.rows[0];
  return (
    <QuestionCard {...props}>
      {readings &&
        dateOrders.map((dateOrder) => (
          <ChoiceRow
            key={dateOrder}
            title={words.day(readings[dateOrder === 'day-first' ? 0 : 1], 'longDate')}
            detail={t(`imports.${dateOrder}`)}
            onPress={() => props.onAnswer({ dateOrder })}
          />
        ))}
    </QuestionCard>
  );
}

export function HoursQuestion(props: QuestionProps) {
  const { t } = useTranslation();
  const words = useDateFormatter();
  const [row] = props.question.rows;
  const option = (end: string | undefined, ending: 'endsNextDay' | 'endsSameDay') =>
    end !== undefined && (
      <ChoiceRow
        title={leftToRight(hoursText({ ...row, end }))}
        detail={t(`roster.${ending}`, { length: words.length(getWallDuration({ ...row, end })) })}
        onPress={() => props.onAnswer({ ends: { [row.hoursKey ?? '']: end } })}
      />
    );
  return (
    <QuestionCard {...props}>
      {option(row.end, 'endsNextDay')}
      {option(afternoonEnd(row), 'endsSameDay')}
    </QuestionCard>
  );
}

type Column = Exclude<keyof Cells, 'memberName'>;

/** Cells that could not be read, to be typed again in place. */
export function CorrectionQuestion({ columns, ...props }: QuestionProps & { columns: Column[] }) {
  const { t } = useTranslation();
  const { rows } = props.question;
  const [typed, setTyped] = useState<Partial<Cells>>({});
  return (
    <QuestionCard {...props}>
      <View className="flex-row flex-wrap items-end gap-2 px-4 py-3">
        {columns.map((column) => (
          <TextField
            key={column}
            label={t(`roster.${column}`)}
            value={typed[column] ?? rows[0][column]}
            onChangeText={(text) => setTyped({ ...typed, [column]: text })}
            maxLength={200}
            autoCorrect={false}
            className="grow basis-20"
          />
        ))}
        <Button
          kind="soft"
          label={t('imports.correct')}
          onPress={() => props.onAnswer(forRows(rows, typed))}
        />
      </View>
    </QuestionCard>
  );
}
