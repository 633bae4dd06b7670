import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RegisterDraft, RegisterQuestion } from '@tanawub/shared/register-import';
import { Button } from '../ui/button';

interface Props {
  questions: RegisterQuestion[];
  onAnswers: (answers: RegisterDraft['answers']) => void;
}

/** Answers the open identity questions together. It stays in place once they are answered. */
export function BulkAnswers({ questions, onAnswers }: Props) {
  const { t } = useTranslation();
  const identityQuestions = questions.filter(({ kind }) => kind === 'identity');
  if (identityQuestions.length < 2) return null;
  const openQuestions = identityQuestions.filter(({ isAnswered }) => !isAnswered);
  const suggestions = openQuestions.flatMap(({ id, suggestion }) =>
    suggestion ? [[id, suggestion] as const] : [],
  );
  return (
    <View className="flex-row flex-wrap gap-2 pb-2">
      <Button
        compact
        kind="soft"
        label={t('registerImport.confirmMatches')}
        disabled={suggestions.length === 0}
        onPress={() => onAnswers(Object.fromEntries(suggestions))}
        className="grow"
      />
      <Button
        compact
        kind="soft"
        label={t('registerImport.addRemaining')}
        disabled={openQuestions.length === 0}
        onPress={() =>
          onAnswers(Object.fromEntries(openQuestions.map(({ id }) => [id, randomUUID()])))
        }
        className="grow"
      />
    </View>
  );
}
