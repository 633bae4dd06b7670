import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Publication } from '@/hooks/publishing';
import { formatError } from '@/lib/i18n';
import { Button } from '../ui/button';
import { ConfirmedButton } from '../ui/confirmed-button';
import { FormPage } from '../ui/form-page';
import { Notice } from '../ui/notice';
import { Scroll } from '../ui/page';
import { UploadProgress } from '../ui/progress';
import { Sheet } from '../ui/sheet';

interface Props<Input, Values> {
  title: string;
  publication: Publication<Input>;
  form: {
    handleSubmit: (onValid: (values: Values) => void) => () => Promise<unknown>;
    formState: { isDirty: boolean; errors: object };
  };
  /** Turns the form's checked values into what is sent. */
  prepare: (values: Values) => Parameters<Publication<Input>['save']['mutate']>[0];
  /** Draws the item as readers would see it. */
  preview?: (values: Values) => ReactNode;
  children: ReactNode;
}

/** The frame of every form that publishes: preview, upload progress, retry and removal. */
export function PublishPage<Input, Values>({
  title,
  publication,
  form,
  prepare,
  preview,
  children,
}: Props<Input, Values>) {
  const { t } = useTranslation();
  const { save, remove, progress, existing } = publication;
  const [previewed, setPreviewed] = useState<Values>();
  const label = t(existing ? 'common.save' : 'publish.publish');

  return (
    <FormPage
      title={title}
      dirty={form.formState.isDirty}
      done={save.isSuccess || remove.isSuccess}
      warnings={
        <>
          <UploadProgress share={progress} />
          {save.error && <Notice tint="red" text={formatError(save.error)} />}
          {Object.keys(form.formState.errors).length > 0 && (
            <Notice tint="red" text={t('publish.checkFields')} />
          )}
        </>
      }
      submit={{
        label: save.error ? t('common.retry') : label,
        busy: save.isPending,
        onPress: form.handleSubmit((values) => save.mutate(prepare(values))),
      }}
    >
      <Scroll>
        <View className="gap-4">
          {children}
          {preview && (
            <Button
              kind="soft"
              icon="eye-outline"
              label={t('publish.preview')}
              onPress={form.handleSubmit((values) => setPreviewed(values))}
            />
          )}
          {existing && (
            <ConfirmedButton
              icon="trash-outline"
              label={t('publish.remove')}
              warning={t('publish.removeText')}
              busy={remove.isPending}
              onPress={remove.mutate}
            />
          )}
        </View>
      </Scroll>
      {previewed !== undefined && (
        <Sheet tall title={t('publish.preview')} onClose={() => setPreviewed(undefined)}>
          <Scroll>{preview?.(previewed)}</Scroll>
        </Sheet>
      )}
    </FormPage>
  );
}
