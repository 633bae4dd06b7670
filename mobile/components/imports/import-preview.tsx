import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isApiError } from '@tanawub/shared/api-errors';
import { useImport } from '@/hooks/imports';
import type { PickedFile } from '@/lib/api/upload';
import { formatError } from '@/lib/i18n';
import { Button, IconButton } from '../ui/button';
import { FormPage } from '../ui/form-page';
import { Notice } from '../ui/notice';
import { Scroll } from '../ui/page';
import { Skeleton } from '../ui/states';
import { FormatExample } from './format-example';
import { LockedSource } from './locked-source';
import { PreviewList } from './preview-list';

interface Props {
  file: PickedFile;
  groupId: string;
  /** The card that names the file and the group. */
  source: ReactElement;
}

export function ImportPreview({ file, groupId, source }: Props) {
  const { t } = useTranslation();
  const run = useImport(file, groupId);
  const { data: preview, error, isFetching, refetch } = run.preview;
  const count = preview?.rows.filter((row) => row.outcome !== 'skipped').length;
  const waitsOn = preview?.missing.length ? 'imports.decideMissing' : 'imports.resolveFirst';
  const blocked = error
    ? t('imports.noPreview')
    : run.unresolved > 0 && t(waitsOn, { count: run.unresolved });
  // Changing the file or the group discards the choices, so it needs a confirmation first.
  const header = run.hasChoices ? (
    <LockedSource fileName={file.name} groupId={groupId} onUnlock={run.clearChoices} />
  ) : (
    source
  );

  return (
    <FormPage
      title={t('imports.preview')}
      action={
        run.answered > 0 && (
          <IconButton icon="arrow-undo-outline" label={t('imports.undo')} onPress={run.undo} />
        )
      }
      dirty={run.hasChoices}
      done={run.importing.isSuccess}
      blocked={blocked}
      submit={{
        label: count === undefined ? t('imports.import') : t('imports.importShifts', { count }),
        busy: isFetching || run.importing.isPending,
        onPress: run.confirm,
      }}
    >
      {preview && !error ? (
        <PreviewList {...{ preview, groupId, run }} header={header} />
      ) : (
        <Scroll>
          {header}
          {error ? (
            <Notice tint="red" text={formatError(error)} className="mt-4" />
          ) : (
            <Skeleton className="mt-4" />
          )}
          {error &&
            (isApiError(error) ? (
              <FormatExample />
            ) : (
              <Button kind="soft" label={t('common.retry')} onPress={refetch} className="mt-3" />
            ))}
        </Scroll>
      )}
    </FormPage>
  );
}
