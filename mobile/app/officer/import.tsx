import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormatExample } from '@/components/imports/format-example';
import { ImportPreview } from '@/components/imports/import-preview';
import { PastImports } from '@/components/imports/past-imports';
import { GroupRow } from '@/components/members/group-picker';
import { RowCard } from '@/components/ui/card';
import { FileRow } from '@/components/ui/file-row';
import { Scroll, StackPage } from '@/components/ui/page';
import type { PickedFile } from '@/lib/api/upload';

export function ImportScreen() {
  const { t } = useTranslation();
  const [file, setFile] = useState<PickedFile>();
  const [groupId, setGroupId] = useState<string>();

  const source = (
    <RowCard>
      <FileRow name={file?.name} onPick={setFile} />
      <GroupRow groupId={groupId} onChange={setGroupId} />
    </RowCard>
  );

  if (file && groupId)
    return <ImportPreview key={file.uri + groupId} {...{ file, groupId, source }} />;
  return (
    <StackPage title={t('imports.title')}>
      <Scroll>
        {source}
        <FormatExample />
        <PastImports />
      </Scroll>
    </StackPage>
  );
}
