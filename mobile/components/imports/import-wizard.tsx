import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { needsCancellationConfirmed, type ReadOptions } from '@tanawub/shared/imports';
import { useImport } from '@/hooks/imports';
import type { PickedFile } from '@/lib/api/upload';
import { importSteps, type ImportStep } from '@/lib/imports/questions';
import { listAffected } from '@/lib/imports/summary';
import { IconButton } from '../ui/button';
import { FormPage } from '../ui/form-page';
import { FileStep } from './file-step';
import { ImportResult } from './import-result';
import { CancellationSheet } from './missing-shifts';
import { NamesStep } from './names-step';
import { ReviewStep } from './review-step';
import { ShiftsStep } from './shifts-step';
import type { Selection } from './source-card';
import { StepBar } from './step-bar';

interface Props {
  file: PickedFile;
  groupId: string;
  options: ReadOptions;
  selection: Selection;
}

const QUESTION_STEPS = { shifts: ShiftsStep, names: NamesStep, review: ReviewStep };

const DOUBLE_TAP_INTERVAL = 400;

/** False just after `step` changes, so that a double tap on Continue cannot import unseen. */
function useIsSettled(step: ImportStep): boolean {
  const [settledStep, setSettledStep] = useState(step);
  useEffect(() => {
    const timer = setTimeout(() => setSettledStep(step), DOUBLE_TAP_INTERVAL);
    return () => clearTimeout(timer);
  }, [step]);
  return settledStep === step;
}

export function ImportWizard({ file, groupId, options, selection }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useImport(file, groupId, options);
  const { query, mutation, questions, cancelled } = session;
  const preview = query.error ? undefined : query.data;
  const [chosenStep, setStep] = useState<ImportStep>('file');
  const [isConfirming, setIsConfirming] = useState(false);
  const isSettled = useIsSettled(chosenStep);

  if (mutation.isSuccess) {
    const applied = session.getAppliedPreview(mutation.data, mutation.variables);
    return <ImportResult session={session} preview={applied} batch={mutation.data} />;
  }

  const step = preview ? chosenStep : 'file';
  const previousStep = importSteps[importSteps.indexOf(step) - 1];

  function getBlockingReason(target: ImportStep): string | undefined {
    if (!preview) return t('imports.noPreview');
    if (target === 'file')
      return preview.source?.needsMonth && !preview.source.month
        ? t('imports.chooseMonth')
        : undefined;
    const undecided = preview.missing.filter(
      ({ id }) => target === 'review' && !session.missing[id],
    );
    const count = questions.filter((question) => question.step === target).length;
    if (count > 0)
      return t(target === 'names' ? 'imports.checkNames' : 'imports.answerFirst', { count });
    return undecided.length > 0
      ? t('imports.decideMissing', { count: undecided.length })
      : undefined;
  }
  const firstOpenStep = importSteps.find(getBlockingReason) ?? 'review';
  const isLastStep = step === 'review' && firstOpenStep === 'review';

  function getSubmitLabel(): string {
    if (!preview || !isLastStep) return t('common.continue');
    const count = listAffected(preview, cancelled).filter(({ isNotified }) => isNotified).length;
    return count > 0 ? t('imports.importAndNotify', { count }) : t('imports.import');
  }

  function submitStep() {
    if (!isLastStep) setStep(firstOpenStep);
    else if (needsCancellationConfirmed(cancelled)) setIsConfirming(true);
    else session.submitImport();
  }

  const QuestionStep = step === 'file' ? undefined : QUESTION_STEPS[step];
  return (
    <FormPage
      title={t('imports.title')}
      onBack={previousStep && (() => setStep(previousStep))}
      action={
        previousStep && (
          <IconButton icon="close" label={t('imports.leave')} onPress={navigation.goBack} />
        )
      }
      dirty={session.hasChoices}
      done={false}
      blocked={!query.isLoading && getBlockingReason(step)}
      submit={{
        label: getSubmitLabel(),
        busy: query.isFetching || mutation.isPending || (isLastStep && !isSettled),
        onPress: submitStep,
      }}
    >
      <StepBar step={step} lastAvailable={firstOpenStep} onChange={setStep} />
      {QuestionStep && preview ? (
        <QuestionStep session={session} preview={preview} />
      ) : (
        <FileStep session={session} preview={preview} selection={selection} />
      )}
      {isConfirming && (
        <CancellationSheet session={session} onClose={() => setIsConfirming(false)} />
      )}
    </FormPage>
  );
}
