import type { Locale } from '@tanawub/shared/fields';
import { APP_LINK_PREFIX } from '@tanawub/shared/notifications';
import { renderHtml, type Link } from './render';

const translations: Record<Locale, Record<'label' | 'heading' | 'help', string>> = {
  en: {
    label: 'Open Tanawub',
    heading: 'Continue in the app',
    help: 'If nothing happens, open this link on the phone where Tanawub is installed.',
  },
  fr: {
    label: 'Ouvrir Tanawub',
    heading: 'Continuez dans l’application',
    help: 'Si rien ne se passe, ouvrez ce lien sur le téléphone où Tanawub est installé.',
  },
  ar: {
    label: 'افتح تطبيق تناوب',
    heading: 'تابع في التطبيق',
    help: 'إن لم يحدث شيء فافتح هذا الرابط من الهاتف الذي ثبّتّ عليه تطبيق تناوب.',
  },
};

/** Links to `GET /open`, because mail clients remove links that have an app's own scheme. */
export function buildEmailLink(publicUrl: string, appPath: string, locale: Locale): Link {
  return {
    label: translations[locale].label,
    url: `${publicUrl}/open?lang=${locale}&path=${appPath}`,
  };
}

export const getAppUrl = (appPath: string) => APP_LINK_PREFIX + appPath.slice(1);

export function renderAppLinkPage(appPath: string, locale: Locale): string {
  const { label, heading, help } = translations[locale];
  return renderHtml({ subject: heading, paragraphs: [help] }, locale, {
    label,
    url: getAppUrl(appPath),
  });
}
