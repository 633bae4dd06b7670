import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReadOptions } from '@tanawub/shared/imports';
import { ImportWizard } from '@/components/imports/import-wizard';
import { PastImports } from '@/components/imports/past-imports';
import { SourceCard, type Selection } from '@/components/imports/source-card';
import { StepBar } from '@/components/imports/step-bar';
import { Hint } from '@/components/ui/notice';
import { Scroll, StackPage } from '@/components/ui/page';
import { usePastImports } from '@/hooks/imports';
import { useUser } from '@/hooks/runtime';
import type { PickedFile } from '@/lib/api/upload';

export function ImportScreen() {
  const { t } = useTranslation();
  const userId = useUser()?.id;
  const batches = usePastImports().data;
  const lastBatch = batches?.find(({ createdBy }) => createdBy === userId) ?? batches?.[0];
  const [state, setState] = useState<{
    file?: PickedFile;
    groupId?: string;
    options?: ReadOptions;
  }>({});
  const { file, groupId = lastBatch?.groupId, options = {} } = state;

  const selection: Selection = {
    file,
    groupId,
    onFileChange: (picked) => setState({ file: picked, groupId }),
    onGroupChange: (chosenId) => setState({ ...state, groupId: chosenId }),
    onOptionsChange: (changed) =>
      setState({ file, groupId, options: changed.sheet ? changed : { ...options, ...changed } }),
  };

  if (file && groupId) {
    const key = JSON.stringify([file.uri, groupId, options]);
    return <ImportWizard key={key} {...{ file, groupId, options, selection }} />;
  }
  return (
    <StackPage title={t('imports.title')}>
      <StepBar step="file" />
      <Scroll>
        <SourceCard selection={selection} />
        <Hint text={t('imports.acceptedFiles')} className="pt-3" />
        <PastImports />
      </Scroll>
    </StackPage>
  );
}
