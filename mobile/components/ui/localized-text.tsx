import type { Locale } from '@tanawub/shared/fields';
import { selectLanguage, type Localized } from '@tanawub/shared/localized';
import { useLook } from '@/hooks/look';
import { Markdown } from './markdown';
import { Passage, type TextProps } from './text';

interface Props {
  text: Localized;
  /** The preferred language. It defaults to the app's. */
  locale?: Locale;
}

function useLanguage({ text, locale }: Props): Locale {
  const appLocale = useLook().locale;
  return selectLanguage(text, locale ?? appLocale);
}

export function LocalizedPassage({ text, locale, ...props }: Props & Omit<TextProps, 'children'>) {
  const language = useLanguage({ text, locale });
  return (
    <Passage {...props} language={language}>
      {text[language]}
    </Passage>
  );
}

export function LocalizedMarkdown(props: Props) {
  const language = useLanguage(props);
  return <Markdown language={language}>{props.text[language]}</Markdown>;
}
