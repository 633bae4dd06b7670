import { useState } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Locale } from '@tanawub/shared/fields';
import { selectLanguage, unwritten, type Localized } from '@tanawub/shared/localized';
import { useLook } from '@/hooks/look';
import { languageOptions } from '../account/language-choice';
import type { Bound } from '../ui/form-field';
import { Segmented } from '../ui/segmented';
import { Field, TextField, type TextFieldProps } from '../ui/text-field';
import { FormSection } from './form-section';

/** The language that a form shows. It starts as the app's, unless `title` is not written in it. */
export const useEditedLanguage = (title: Localized = unwritten) =>
  useState(selectLanguage(title, useLook().locale));

function VersionField<Typed extends FieldValues, Checked>({
  control,
  name,
  locale,
  ...props
}: Bound<Typed, Checked> & TextFieldProps & { locale: Locale }) {
  const { field, fieldState } = useController({ control, name });
  const versions: Localized = field.value;
  return (
    <TextField
      {...props}
      value={versions[locale]}
      onChangeText={(text) => field.onChange({ ...versions, [locale]: text })}
      error={fieldState.error?.message}
    />
  );
}

interface Part<Typed extends FieldValues> {
  name: FieldPath<Typed>;
  label: string;
  maxLength: number;
}

interface Props<Typed extends FieldValues, Checked> {
  control: Control<Typed, unknown, Checked>;
  heading: Part<Typed>;
  body: Part<Typed>;
  locale: Locale;
  onLocale: (locale: Locale) => void;
}

/** A heading and a Markdown text, written one language at a time. */
export function LanguageFields<Typed extends FieldValues, Checked>({
  heading,
  body,
  onLocale,
  ...shared
}: Props<Typed, Checked>) {
  const { t } = useTranslation();
  const label = t('settings.language');
  return (
    <FormSection title={t('publish.content')}>
      <Field unlabelled label={label} hint={t('publish.languageHint')}>
        <Segmented
          label={label}
          options={languageOptions}
          value={shared.locale}
          onChange={onLocale}
        />
      </Field>
      <VersionField {...shared} {...heading} />
      <VersionField {...shared} {...body} multiline roomy hint={t('publish.markdownHint')} />
    </FormSection>
  );
}
