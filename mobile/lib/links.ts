import { Linking } from 'react-native';
import { showToast } from './feedback';
import { i18n } from './i18n';

export const isOpenable = (url: string) => /^(https?|mailto|tel):/i.test(url);

export function openLink(url: string): void {
  if (isOpenable(url))
    Linking.openURL(url).catch(() => showToast('error', i18n.t('common.noAppForLink')));
}
