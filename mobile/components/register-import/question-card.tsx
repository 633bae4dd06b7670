import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  SKIP_ANSWER,
  type RegisterQuestion,
  type RegisterRow,
} from '@tanawub/shared/register-import';
import { isolateLatin } from '@/hooks/import-text';
import { joinWithDots } from '@/lib/names';
import { RowCard } from '../ui/card';
import { ChoiceRow } from '../ui/row';
import { Text } from '../ui/text';
import { answerComponents, formatRowDetails, type AnswerProps } from './answer-rows';

/** Returns the text of the file that the question is about. */
function getSubject(kind: RegisterQuestion['kind'], row: RegisterRow): string {
  if (kind === 'group') return joinWithDots(row.service, row.group, row.hospital);
  if (kind === 'status') return row.status;
  return (kind === 'conflict' && row.memberNumber) || row.fullName;
}

export function RegisterQuestionCard(props: AnswerProps) {
  const { t } = useTranslation();
  const { question, rows, answer, onAnswer } = props;
  const [firstRow] = rows;
  if (!firstRow) return null;
  const subject = getSubject(question.kind, firstRow);
  const Answers = answerComponents[question.kind];

  return (
    <RowCard
      testID="register-question"
      stripe={question.isAnswered ? 'yours' : 'waiting'}
      className="mb-2"
    >
      <View className="gap-0.5 px-4 py-3">
        <Text weight="bold">
          {subject
            ? t('common.quoted', { text: isolateLatin(subject) })
            : t('registerImport.emptyCell')}
        </Text>
        <Text variant="small" tone="muted">
          {rows.length > 1
            ? t('registerImport.rowCount', { count: rows.length })
            : formatRowDetails(firstRow)}
        </Text>
      </View>
      <View className="bg-accent-soft px-4 py-2">
        <Text variant="small" weight="medium" tone="accentText">
          {t(`registerImport.${question.kind}Question`)}
        </Text>
      </View>
      {Answers && <Answers {...props} />}
      <ChoiceRow
        title={t('registerImport.skip')}
        tone="muted"
        chosen={answer === SKIP_ANSWER}
        onPress={() => onAnswer(SKIP_ANSWER)}
      />
    </RowCard>
  );
}
