import { useTranslation } from 'react-i18next';
import { locales, type Locale } from '@tanawub/shared/fields';
import { useChooseLocale } from '@/hooks/account';
import { useLook } from '@/hooks/look';
import { Segmented } from '../ui/segmented';

/** Each language goes by its own name, so that anyone can find theirs. */
export const languageNames: Record<Locale, string> = {
  fr: 'Français',
  ar: 'العربية',
  en: 'English',
};

export const languageOptions = locales.map((value) => ({ value, label: languageNames[value] }));

export function LanguageChoice() {
  const { t } = useTranslation();
  return (
    <Segmented
      label={t('settings.language')}
      options={languageOptions}
      value={useLook().locale}
      onChange={useChooseLocale()}
    />
  );
}
