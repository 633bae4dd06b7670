import { useTranslation } from 'react-i18next';
import {
  relations,
  type ExistingShift,
  type PreviewRow,
  type RowChoice,
} from '@tanawub/shared/imports';
import { useImportFormatter } from '@/hooks/import-text';
import type { ImportSession, StepProps } from '@/hooks/imports';
import { createRowChoices } from '@/lib/imports/choices';
import { joinWithDots } from '@/lib/names';
import { ChoiceRow } from '../ui/row';
import { QuestionCard } from './question-card';
import { ResultRow } from './result-row';

interface Props {
  session: ImportSession;
  row: PreviewRow;
}

function useRowQuestion({ session, row }: Props) {
  const { t } = useTranslation();
  const { formatSlot } = useImportFormatter();
  const answerRow = (choice: RowChoice) => session.addAnswer(createRowChoices([row], choice));
  return {
    answerRow,
    choice: session.choices.rows?.[row.key] ?? {},
    rowText: joinWithDots(row.memberName, formatSlot(row.fileSlot ?? row)),
    skipAction: { label: t('imports.skipRow'), onPress: () => answerRow({ skip: true }) },
    describeShift: (shift: ExistingShift) =>
      joinWithDots(session.members.get(shift.assigneeId)?.fullName, formatSlot(shift)),
  };
}

export function RelationQuestion({ session, preview }: StepProps) {
  const { t } = useTranslation();
  return (
    <QuestionCard
      title={t('imports.whichRelation')}
      detail={t('imports.otherShifts', { count: preview.otherShiftCount })}
      isOpen={!preview.relation}
    >
      {relations.map((relation) => (
        <ChoiceRow
          key={relation}
          title={t(`imports.${relation}Relation`)}
          detail={t(`imports.${relation}RelationText`)}
          chosen={session.choices.relation === relation}
          onPress={() => session.addAnswer({ relation })}
        />
      ))}
    </QuestionCard>
  );
}

/** Asks whether a row is one of the shifts that it resembles. */
export function SameShiftQuestion(props: Props) {
  const { t } = useTranslation();
  const { formatDate } = useImportFormatter();
  const { choice, rowText, skipAction, answerRow, describeShift } = useRowQuestion(props);
  const { row } = props;
  const { date } = row.fileSlot ?? row;
  const isOpen = row.problems.includes('ambiguous_shift');
  // A permission to overwrite was given for one shift, so it does not carry over to another.
  const chooseShift = (shiftId: string | null) => answerRow({ shiftId, overwrite: undefined });

  return (
    <QuestionCard
      title={t('imports.sameShift')}
      detail={rowText}
      isOpen={isOpen}
      actions={isOpen ? [skipAction] : []}
    >
      {row.shifts?.map((shift) => (
        <ChoiceRow
          key={shift.id}
          title={
            shift.date === date
              ? t('imports.correctsShift')
              : t('imports.movedShift', { from: formatDate(shift.date), to: formatDate(date) })
          }
          detail={describeShift(shift)}
          chosen={choice.shiftId === shift.id}
          onPress={() => chooseShift(shift.id)}
        />
      ))}
      <ChoiceRow
        title={t('imports.anotherShift')}
        chosen={choice.shiftId === null}
        onPress={() => chooseShift(null)}
      />
    </QuestionCard>
  );
}

/** Asks whether a row may undo a swap, an edit or a cancellation, then shows the result. */
export function ConflictQuestion(props: Props) {
  const { t } = useTranslation();
  const { choice, rowText, skipAction, answerRow, describeShift } = useRowQuestion(props);
  const { before, conflict, outcome } = props.row;
  if (!before || !conflict) return null;

  return (
    <QuestionCard
      title={t(`imports.${conflict}Conflict`)}
      detail={describeShift(before)}
      isOpen={!outcome}
      actions={outcome ? [] : [skipAction]}
    >
      <ChoiceRow
        title={t(`imports.${conflict}Keep`)}
        detail={conflict !== 'cancellation' && t('imports.otherChangesApply')}
        chosen={choice.overwrite === false}
        onPress={() => answerRow({ overwrite: false })}
      />
      <ChoiceRow
        title={t('imports.followFile')}
        detail={rowText}
        chosen={choice.overwrite === true}
        onPress={() => answerRow({ overwrite: true })}
      />
      {outcome && <ResultRow {...props} />}
    </QuestionCard>
  );
}
