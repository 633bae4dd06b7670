import { SKIP_ANSWER, type RegisterQuestion } from '@tanawub/shared/register-import';
import { digest } from '../digest';

interface Request
  extends
    Pick<RegisterQuestion, 'kind'>,
    Partial<Pick<RegisterQuestion, 'candidates' | 'candidateGroupIds' | 'suggestion'>> {
  /** Rows with the same `kind` and `subject` share one question. */
  subject: string | number;
}

/** Collects the questions that planning raises, and resolves them from `answers`. */
export function createQuestionnaire(answers: Record<string, string>) {
  const questionsById = new Map<string, RegisterQuestion>();
  const skippedIndexes = new Set<number>();

  return {
    skippedIndexes,
    listQuestions: () => [...questionsById.values()],

    /**
     * Returns the parsed answer for the row `rowIndex`. Returns undefined if the row is skipped, or
     * if the question is open, which includes an answer that `parseAnswer` does not accept.
     */
    askQuestion<Value>(
      rowIndex: number,
      { subject, ...request }: Request,
      parseAnswer: (answer: string) => Value | undefined,
    ): Value | undefined {
      const id = `${request.kind}:${digest(String(subject))}`;
      const answer = answers[id];
      const isSkipped = answer === SKIP_ANSWER;
      const value = answer === undefined || isSkipped ? undefined : parseAnswer(answer);
      if (isSkipped) skippedIndexes.add(rowIndex);

      const isAnswered = isSkipped || value !== undefined;
      const question: RegisterQuestion = questionsById.get(id) ?? {
        id,
        rowIndexes: [],
        candidates: [],
        candidateGroupIds: [],
        isAnswered,
        ...request,
      };
      question.rowIndexes.push(rowIndex);
      questionsById.set(id, question);
      return value;
    },
  };
}

export type Questionnaire = ReturnType<typeof createQuestionnaire>;
