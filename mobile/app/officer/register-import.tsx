import { useTranslation } from 'react-i18next';
import { ColumnGuide } from '@/components/register-import/column-guide';
import { RegisterPreviewPage } from '@/components/register-import/preview-page';
import { Card } from '@/components/ui/card';
import { FileRow } from '@/components/ui/file-row';
import { Notice } from '@/components/ui/notice';
import { Scroll, StackPage } from '@/components/ui/page';
import { Skeleton } from '@/components/ui/states';
import { useReadRegisterFile } from '@/hooks/register-import';
import { formatError } from '@/lib/i18n';

export function RegisterImportScreen() {
  const { t } = useTranslation();
  const { data: file, variables: pickedFile, error, isPending, mutate } = useReadRegisterFile();
  const fileCard = (
    <Card>
      <FileRow
        name={pickedFile?.name}
        detail={
          file
            ? t('registerImport.rowCount', { count: file.fileRows.length })
            : t('registerImport.formats')
        }
        onPick={mutate}
      />
    </Card>
  );

  if (file) return <RegisterPreviewPage file={file} fileCard={fileCard} />;
  return (
    <StackPage title={t('registerImport.title')}>
      <Scroll>
        {fileCard}
        {error && <Notice tint="red" text={formatError(error)} className="mt-2" />}
        {isPending ? <Skeleton className="mt-5" /> : <ColumnGuide />}
      </Scroll>
    </StackPage>
  );
}
