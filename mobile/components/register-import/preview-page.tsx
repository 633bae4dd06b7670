import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RegisterDraft, RegisterFile, RegisterPreview } from '@tanawub/shared/register-import';
import { useApplyRegisterImport, useRegisterPreview } from '@/hooks/register-import';
import { CountTiles } from '../ui/count-tiles';
import { FormPage } from '../ui/form-page';
import { LineList, linesOf } from '../ui/list';
import { Notice } from '../ui/notice';
import { Section } from '../ui/section';
import { Loaded } from '../ui/states';
import { BulkAnswers } from './bulk-answers';
import { ChangeRow } from './change-row';
import { RegisterQuestionCard } from './question-card';

function PreviewCounts({ preview }: { preview: RegisterPreview }) {
  const { t } = useTranslation();
  const changedCount = preview.changes.filter((change) => change.before).length;
  return (
    <CountTiles
      tiles={[
        {
          label: t('registerImport.added'),
          count: preview.changes.length - changedCount,
          tone: 'primaryText',
        },
        { label: t('registerImport.changed'), count: changedCount, tone: 'accentText' },
        { label: t('registerImport.unchanged'), count: preview.unchangedCount, tone: 'muted' },
        { label: t('registerImport.skipped'), count: preview.skippedCount, tone: 'danger' },
      ]}
    />
  );
}

interface Props {
  file: RegisterFile;
  fileCard: ReactElement;
}

export function RegisterPreviewPage({ file: { fileRows, ignoredSheets }, fileCard }: Props) {
  const { t } = useTranslation();
  const [answers, setAnswers] = useState<RegisterDraft['answers']>({});
  const previewQuery = useRegisterPreview({ fileRows, answers });
  const applyMutation = useApplyRegisterImport();
  const { questions = [], changes = [], basis = '' } = previewQuery.data ?? {};
  const openCount = questions.filter((question) => !question.isAnswered).length;
  const addAnswers = (newAnswers: typeof answers) =>
    setAnswers((previous) => ({ ...previous, ...newAnswers }));

  function getBlockingReason() {
    if (!previewQuery.data) return t('common.loading');
    if (openCount > 0) return t('registerImport.openQuestions', { count: openCount });
    return changes.length === 0 && t('registerImport.upToDate');
  }

  const buildChangeLines = (outcome: 'added' | 'changed') =>
    linesOf({
      id: outcome,
      kind: 'change',
      heading: () => <Section title={t(`registerImport.${outcome}`)} />,
      items: changes
        .filter(({ before }) => outcome === (before ? 'changed' : 'added'))
        .map((change) => ({ id: String(change.rowIndex), change })),
      draw: ({ change }) => <ChangeRow change={change} />,
    });
  const questionLines = linesOf({
    id: 'questions',
    kind: 'question',
    apart: true,
    heading: () => (
      <Section title={t('registerImport.questions')}>
        <BulkAnswers questions={questions} onAnswers={addAnswers} />
      </Section>
    ),
    items: questions,
    draw: (question) => (
      <RegisterQuestionCard
        question={question}
        rows={question.rowIndexes.flatMap((index) => fileRows[index] ?? [])}
        answer={answers[question.id]}
        onAnswer={(answer) => addAnswers({ [question.id]: answer })}
      />
    ),
  });
  const header = (
    <View className="gap-2">
      {fileCard}
      {ignoredSheets.length > 0 && (
        <Notice
          text={t('registerImport.ignoredSheets', { names: ignoredSheets.join(t('common.comma')) })}
        />
      )}
      <Loaded query={previewQuery} className="">
        {(preview) => <PreviewCounts preview={preview} />}
      </Loaded>
    </View>
  );

  return (
    <FormPage
      title={t('registerImport.title')}
      dirty={Object.keys(answers).length > 0}
      done={applyMutation.isSuccess}
      blocked={getBlockingReason()}
      submit={{
        label:
          changes.length > 0
            ? t('registerImport.submit', { count: changes.length })
            : t('registerImport.title'),
        busy: applyMutation.isPending || (previewQuery.isPlaceholderData && openCount === 0),
        onPress: () =>
          applyMutation.mutate(
            { fileRows, answers, basis },
            { onError: () => void previewQuery.refetch() },
          ),
      }}
    >
      <LineList
        header={header}
        items={[...questionLines, ...buildChangeLines('changed'), ...buildChangeLines('added')]}
      />
    </FormPage>
  );
}
