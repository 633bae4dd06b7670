import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { documentInput } from '@tanawub/shared/documents';
import { GroupsField } from '@/components/members/groups-field';
import { PublishPage } from '@/components/publishing/publish-page';
import { IconTile } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { FileRow } from '@/components/ui/file-row';
import { FormField } from '@/components/ui/form-field';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Field } from '@/components/ui/text-field';
import { useDocumentPublication } from '@/hooks/documents';
import { attachment, useCheckedForm } from '@/hooks/form';
import { attach } from '@/lib/attachments';
import type { ScreenProps } from '@/lib/routes';

const typedDocument = documentInput.omit({ id: true, fileKey: true }).extend({ file: attachment });

const prepare = ({ file, ...values }: z.infer<typeof typedDocument>) => ({
  input: { ...values, fileKey: file.key },
  files: [file],
});

export function DocumentFormScreen({ route }: ScreenProps<'DocumentForm'>) {
  const { t } = useTranslation();
  const { document } = route.params;
  const form = useCheckedForm(typedDocument, {
    title: '',
    folder: '',
    groupIds: [],
    ...document,
    file: document && { key: document.fileKey },
  });
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'file' });
  const fileName =
    field.value?.local?.name ??
    (document && t('documents.version', { version: String(document.version) }));

  return (
    <PublishPage
      title={t('documents.one')}
      publication={useDocumentPublication(document?.id)}
      form={form}
      prepare={prepare}
      preview={({ folder, title }) => (
        <Section title={folder}>
          <Card>
            <Row
              title={title}
              detail={fileName}
              leading={<IconTile icon="document-text-outline" />}
            />
          </Card>
        </Section>
      )}
    >
      <Field unlabelled label={t('common.chooseFile')} error={fieldState.error?.message}>
        <Card>
          <FileRow
            name={fileName}
            detail={t('documents.formats')}
            onPick={(file) => field.onChange(attach(file))}
          />
        </Card>
      </Field>
      <FormField control={control} name="title" label={t('publish.title')} />
      <FormField
        control={control}
        name="folder"
        label={t('documents.folder')}
        hint={t('documents.folderHint')}
      />
      <GroupsField control={control} name="groupIds" />
    </PublishPage>
  );
}
