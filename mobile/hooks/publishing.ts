import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useId, useState } from 'react';
import type { DefaultValues, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { isApiError, type ApiErrorCode } from '@tanawub/shared/api-errors';
import type { Api } from '@/lib/api/client';
import type { PublishingEndpoints } from '@/lib/api/publishing';
import type { Attachment } from '@/lib/api/upload';
import { formatError } from '@/lib/i18n';
import { mergeEdits } from '@/lib/merge-edits';
import { useCheckedForm } from './form';
import { useUploads } from './media';
import { useRuntime } from './runtime';
import { useApiMutation, useNewId } from './server';

/** Fetches the item that a form edits, once per form. `data` is null if it was removed. */
export function useEditedItem<Item>(endpoints: PublishingEndpoints<Item, never>, id?: string) {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['edited item', useId()],
    queryFn: id === undefined ? skipToken : () => endpoints.find(api, id),
    enabled: ({ state }) => state.data === undefined,
    gcTime: 0,
  });
}

/** Describes the form of one kind of published item. `schema` parses `Values` into `Parsed`. */
interface PublishConfig<Item, Input, Values extends FieldValues, Parsed> {
  topic: 'news' | 'activities' | 'documents' | 'association';
  endpoints: PublishingEndpoints<Item, Input>;
  schema: z.ZodType<Parsed, Values>;
  /** Returns the form's values for `item`, or those of an empty form. */
  getValues(item: Item | undefined): DefaultValues<NoInfer<Values>>;
  /** Returns the request's body. `version` is added to it. */
  getInput(values: NoInfer<Parsed>, item: Item | undefined): NoInfer<Input>;
  getAttachments?(values: NoInfer<Parsed>): Attachment[];
  /** The field under which each of these API errors is shown. */
  errorFields?: Partial<Record<ApiErrorCode, FieldPath<NoInfer<Values>>>>;
}

/** A form that creates an item, or edits and removes `initialItem`. */
export function usePublishForm<
  Item extends { id?: string; version: number },
  Input,
  Values extends FieldValues,
  Parsed,
>(config: PublishConfig<Item, Input, Values, Parsed>, initialItem: NoInfer<Item> | undefined) {
  const { t } = useTranslation();
  const { topic, endpoints } = config;
  const newId = useNewId();
  const id = initialItem?.id ?? newId;
  /** The stored item that the form's values are based on. */
  const [item, setItem] = useState(initialItem);
  const form = useCheckedForm(config.schema, config.getValues(initialItem));
  const { upload, progress } = useUploads(topic === 'documents' ? 'document' : 'image');

  /** Applies what was typed to the stored item. If that was removed, the form becomes a new one. */
  async function rebaseForm(api: Api): Promise<void> {
    const storedItem = await endpoints.find(api, id);
    setItem(storedItem ?? undefined);
    if (!storedItem) return;
    const storedValues = config.getValues(storedItem);
    const typedValues = form.getValues() as DefaultValues<Values>;
    form.reset(storedValues);
    form.reset(mergeEdits(config.getValues(item), typedValues, storedValues), {
      keepDefaultValues: true,
    });
  }

  async function saveValues(api: Api, values: Parsed): Promise<Item> {
    try {
      await upload(config.getAttachments?.(values) ?? []);
      const input = { ...config.getInput(values, item), version: item?.version };
      return await (item ? endpoints.edit : endpoints.create)(api, id, input);
    } catch (error) {
      if (!isApiError(error)) throw error;
      if (error.code === 'item_changed' || error.code === 'not_found') await rebaseForm(api);
      const field = config.errorFields?.[error.code];
      if (field) form.setError(field, { message: formatError(error) });
      throw error;
    }
  }

  const save = useApiMutation(saveValues, {
    invalidates: [topic],
    success: t(item ? 'common.saved' : 'publish.published'),
    quiet: true,
  });
  const remove = useApiMutation(async (api) => endpoints.remove?.(api, id), {
    invalidates: [topic],
    success: t('publish.removed'),
  });

  // A failure describes the values that were sent, so the next edit clears it.
  const { error: saveError, reset: resetSave } = save;
  useEffect(() => {
    if (!saveError) return;
    const sentValues = JSON.stringify(form.getValues());
    return form.subscribe({
      formState: { values: true },
      callback({ name, values }) {
        if (!name || JSON.stringify(values) === sentValues) return;
        resetSave();
        void form.trigger();
      },
    });
  }, [form, saveError, resetSave]);

  function getErrorText(): string | undefined {
    if (Object.keys(form.formState.errors).length > 0) return t('publish.checkFields');
    if (isApiError(saveError, 'not_found')) return t('publish.removedMeanwhile');
    return saveError ? formatError(saveError) : undefined;
  }

  const publication: Publication = {
    isNew: !item,
    isDirty: form.formState.isDirty,
    isSaving: save.isPending,
    isDone: save.isSuccess || remove.isSuccess,
    canRetry: save.isError && !isApiError(saveError),
    progress,
    errorText: getErrorText(),
    submit: form.handleSubmit((values) => save.mutate(values)),
    removal: item && endpoints.remove && { isPending: remove.isPending, start: remove.mutate },
  };
  return { form, item, publication };
}

/** The state and the actions of a publishing form, whatever its values. */
export interface Publication {
  isNew: boolean;
  isDirty: boolean;
  isSaving: boolean;
  isDone: boolean;
  canRetry: boolean;
  progress?: number;
  errorText?: string;
  submit(): Promise<unknown>;
  removal?: { isPending: boolean; start(): void };
}
