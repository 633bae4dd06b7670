import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { documentInput, type GroupDocument } from '@tanawub/shared/documents';
import { Reader } from '@/components/documents/reader';
import { GroupsField } from '@/components/members/groups-field';
import { FormLoader } from '@/components/publishing/form-loader';
import { FormSection } from '@/components/publishing/form-section';
import { PublishPage } from '@/components/publishing/publish-page';
import { Card } from '@/components/ui/card';
import { FileRow } from '@/components/ui/file-row';
import { FormField } from '@/components/ui/form-field';
import { Field } from '@/components/ui/text-field';
import { attachment } from '@/hooks/form';
import { usePublishForm } from '@/hooks/publishing';
import { useRuntime } from '@/hooks/runtime';
import { documentEndpoints } from '@/lib/api/documents';
import type { Attachment } from '@/lib/api/upload';
import { createAttachment } from '@/lib/attachments';
import type { ScreenProps } from '@/lib/routes';

const schema = documentInput.omit({ id: true, fileKey: true }).extend({ file: attachment });

const errorFields = {
  not_a_document: 'file',
  document_too_large: 'file',
  pdf_truncated: 'file',
  pdf_damaged: 'file',
  pdf_password: 'file',
  not_jpeg: 'file',
  too_many_pixels: 'file',
} as const;

const getValues = (document?: GroupDocument) => ({
  title: '',
  folder: '',
  groupIds: [],
  ...document,
  file: document && { key: document.fileKey },
});

interface PreviewProps {
  title: string;
  file: Attachment;
  document?: GroupDocument;
}

/** Shows the picked file, or else the published file of `document`. */
function Preview({ title, file: { local }, document }: PreviewProps) {
  const { downloads, ports } = useRuntime();
  if (local)
    return <Reader title={title} readBase64={() => ports.files.readPickedBase64(local.uri)} />;
  return document && <Reader title={title} readBase64={() => downloads.fetchBase64(document)} />;
}

function DocumentForm({ initialDocument }: { initialDocument?: GroupDocument }) {
  const { t } = useTranslation();
  const { form, item, publication } = usePublishForm(
    {
      topic: 'documents',
      endpoints: documentEndpoints,
      schema,
      getValues,
      getInput: ({ file, ...values }, document) => ({
        ...values,
        fileKey: file.key,
        expectedUpdatedAt: document?.updatedAt,
      }),
      getAttachments: ({ file }) => [file],
      errorFields,
    },
    initialDocument,
  );
  const [isPicking, setIsPicking] = useState(false);
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'file' });
  const fileName =
    field.value?.local?.name ?? (item && t('documents.version', { version: String(item.version) }));

  return (
    <PublishPage
      title={t('documents.one')}
      publication={publication}
      form={form}
      blocked={isPicking && t('documents.waitingForFile')}
      renderPreview={({ title, file }) => <Preview title={title} file={file} document={item} />}
    >
      <FormSection title={t('documents.file')}>
        <Field
          unlabelled
          label={t('documents.file')}
          hint={item && t('documents.replaceHint')}
          error={fieldState.error?.message}
        >
          <Card>
            <FileRow
              name={fileName}
              detail={t('documents.formats')}
              onPickingChange={setIsPicking}
              onPick={(file) => field.onChange(createAttachment(file))}
            />
          </Card>
        </Field>
      </FormSection>
      <FormSection title={t('documents.listing')}>
        <FormField control={control} name="title" label={t('publish.title')} />
        <FormField
          control={control}
          name="folder"
          label={t('documents.folder')}
          hint={t('documents.folderHint')}
        />
        <GroupsField control={control} name="groupIds" />
      </FormSection>
    </PublishPage>
  );
}

export function DocumentFormScreen({ route }: ScreenProps<'DocumentForm'>) {
  const { t } = useTranslation();
  const { documentId } = route.params;
  return (
    <FormLoader title={t('documents.one')} endpoints={documentEndpoints} id={documentId}>
      {(document) => <DocumentForm initialDocument={document} />}
    </FormLoader>
  );
}
