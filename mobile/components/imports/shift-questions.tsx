import { useTranslation } from 'react-i18next';
import type { RowChoice } from '@tanawub/shared/imports';
import { useRowSummary } from '@/hooks/imports';
import { forRows } from '@/lib/imports';
import { joinWithDots } from '@/lib/names';
import { ChoiceRow } from '../ui/row';
import { QuestionCard, type QuestionProps } from './question-card';

const answering =
  ({ question, onAnswer }: QuestionProps, choice: RowChoice) =>
  () =>
    onAnswer(forRows(question.rows, choice));

/** A row that could correct any of several shifts. */
export function TieQuestion(props: QuestionProps) {
  const { t } = useTranslation();
  const summaryOf = useRowSummary();
  return (
    <QuestionCard {...props}>
      {props.question.rows[0].shifts?.map((shift) => (
        <ChoiceRow
          key={shift.id}
          title={props.members.get(shift.assigneeId)?.fullName ?? ''}
          detail={summaryOf(shift)}
          onPress={answering(props, { shiftId: shift.id })}
        />
      ))}
      <ChoiceRow title={t('imports.newShift')} onPress={answering(props, { shiftId: null })} />
    </QuestionCard>
  );
}

/** A row that would undo a swap, an edit or a cancellation. */
export function UndoQuestion(props: QuestionProps) {
  const { t } = useTranslation();
  const summaryOf = useRowSummary();
  const [row] = props.question.rows;
  const [shift] = row.shifts ?? [];
  const current =
    shift && joinWithDots(props.members.get(shift.assigneeId)?.fullName, summaryOf(shift));
  return (
    <QuestionCard {...props}>
      <ChoiceRow
        title={t(shift?.cancelled ? 'imports.keepCancelled' : 'imports.keepChange')}
        detail={t('imports.currently', { shift: current ?? '' })}
        onPress={answering(props, { overwrite: false })}
      />
      <ChoiceRow
        title={t('imports.followFile')}
        detail={joinWithDots(row.memberName, summaryOf(row))}
        onPress={answering(props, { overwrite: true })}
      />
    </QuestionCard>
  );
}
