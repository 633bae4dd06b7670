import { useTranslation } from 'react-i18next';
import { languageNames, locales } from '@tanawub/shared/fields';
import { useChooseLocale } from '@/hooks/account';
import { useLook } from '@/hooks/look';
import { Segmented } from '../ui/segmented';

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
