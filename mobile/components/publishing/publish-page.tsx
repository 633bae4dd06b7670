import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import type { ImagePicker } from '@/hooks/media';
import type { Publication } from '@/hooks/publishing';
import { Button } from '../ui/button';
import { ConfirmedButton } from '../ui/confirmed-button';
import { FormPage } from '../ui/form-page';
import { Hint, Notice } from '../ui/notice';
import { Scroll } from '../ui/page';
import { UploadProgress } from '../ui/progress';
import { Sheet } from '../ui/sheet';

interface Props<Values> {
  title: string;
  publication: Publication;
  form: { handleSubmit: (onValid: (values: Values) => void) => () => Promise<unknown> };
  /** Saving and previewing wait for the images that it is converting. */
  imagePicker?: ImagePicker;
  /** Why the form cannot be sent yet. */
  blocked?: string | false;
  /** Renders the item as readers would see it. */
  renderPreview?: (values: Values) => ReactNode;
  /** Shown in the confirmation of a removal. */
  removalWarning?: ReactNode;
  children: ReactNode;
}

/** The frame of every form that publishes: preview, upload progress, retry and removal. */
export function PublishPage<Values>({
  title,
  publication,
  form,
  imagePicker,
  blocked,
  renderPreview,
  removalWarning,
  children,
}: Props<Values>) {
  const { t } = useTranslation();
  const { errorText, removal } = publication;
  const [previewValues, setPreviewValues] = useState<Values>();
  const isBusy = publication.isSaving || imagePicker?.isWaiting;
  const label = t(publication.isNew ? 'publish.publish' : 'common.save');

  function runWithAllImages(action: () => Promise<unknown>) {
    Keyboard.dismiss();
    return imagePicker ? imagePicker.runWhenReady(action) : action();
  }

  return (
    <FormPage
      title={title}
      dirty={publication.isDirty || Boolean(imagePicker?.pendingCount)}
      blocked={blocked}
      done={publication.isDone}
      warnings={
        <>
          {imagePicker?.isWaiting && (
            <Hint icon="images-outline" text={t('publish.preparingImages')} />
          )}
          <UploadProgress share={publication.progress} />
          {errorText && <Notice tint="red" text={errorText} />}
        </>
      }
      submit={{
        label: publication.canRetry ? t('common.retry') : label,
        busy: isBusy,
        onPress: () => runWithAllImages(publication.submit),
      }}
    >
      <Scroll>
        {/* An edit made during an upload would not be part of the save. */}
        <View className="gap-4" pointerEvents={isBusy ? 'box-only' : 'auto'}>
          {children}
          <View className="flex-row flex-wrap gap-2 pt-1">
            {renderPreview && (
              <Button
                kind="soft"
                icon="eye-outline"
                label={t('publish.preview')}
                onPress={() =>
                  runWithAllImages(form.handleSubmit((values) => setPreviewValues(values)))
                }
                className="min-w-32 grow"
              />
            )}
            {removal && (
              <ConfirmedButton
                icon="trash-outline"
                label={t('publish.remove')}
                warning={t('publish.removeText')}
                details={removalWarning}
                busy={removal.isPending}
                onPress={removal.start}
                className="min-w-32 grow"
              />
            )}
          </View>
        </View>
      </Scroll>
      {previewValues !== undefined && (
        <Sheet tall title={t('publish.preview')} onClose={() => setPreviewValues(undefined)}>
          {renderPreview?.(previewValues)}
        </Sheet>
      )}
    </FormPage>
  );
}
