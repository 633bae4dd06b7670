import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import * as z from 'zod';
import { clockTime } from '@tanawub/shared/fields';
import type { Attachment } from '@/lib/api/upload';
import { i18n } from '@/lib/i18n';

const describeIssue: z.core.$ZodErrorMap = (issue) => {
  if (issue.input === undefined || issue.input === null || issue.input === '')
    return i18n.t('common.required');
  if (issue.code === 'invalid_format' && issue.format === 'email') return i18n.t('common.badEmail');
  if (issue.code === 'invalid_format' && issue.format === 'time') return i18n.t('common.badTime');
  if (issue.code === 'custom' && issue.params?.rule === 'oneLanguage')
    return i18n.t('common.oneLanguage');
  if (issue.code === 'too_small' && issue.origin === 'string') {
    return i18n.t('common.tooShort', { limit: String(issue.minimum) });
  }
  if (issue.code === 'too_small' && issue.origin === 'array') return i18n.t('common.required');
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return i18n.t('common.tooLong', { limit: String(issue.maximum) });
  }
  return i18n.t('common.badValue');
};

/** A form checked by the same schema as the server's route, with translated errors. */
export function useCheckedForm<Typed extends FieldValues, Checked>(
  schema: z.ZodType<Checked, Typed>,
  defaultValues: DefaultValues<Typed>,
) {
  return useForm<Typed, unknown, Checked>({
    resolver: zodResolver(schema, { error: describeIssue }),
    defaultValues,
  });
}

/** A time field that takes `8h` or `0800` as well as `08:00`. */
export const typedTime = (read: (typed: string) => string | undefined) =>
  z
    .string()
    .overwrite((typed) => read(typed) ?? typed)
    .pipe(clockTime);

/** A required file or image. */
export const attachment = z.custom<Attachment>(Boolean);
