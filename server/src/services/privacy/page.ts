import escapeHtml from 'escape-html';
import type { Association } from '@tanawub/shared/association';
import { languageNames, locales, type Locale } from '@tanawub/shared/fields';
import { readIn } from '@tanawub/shared/localized';
import { privacyTranslations } from './translations';

const STYLES = `
:root { color-scheme: light dark; --bg: #F8FAFC; --surface: #FFFFFF; --border: #E2E8F0; --text: #0F172A; --accent: #875B0B; }
@media (prefers-color-scheme: dark) { :root { --bg: #0F172A; --surface: #1E293B; --border: #334155; --text: #F1F5F9; --accent: #EDC273; } }
body { margin: 0; background: var(--bg); color: var(--text); font: 1rem/1.6 system-ui, sans-serif; overflow-wrap: break-word; }
header { background: #0A4A35; color: #FFFFFF; border-bottom: 4px solid #C58A24; }
header > div, main { max-width: 40rem; margin: auto; padding: 8px 16px 24px; }
nav { display: flex; justify-content: end; }
nav a { color: inherit; padding: 10px 12px; }
nav a[aria-current] { font-weight: 700; text-decoration: none; color: #EDC273; }
h1 { margin: 8px 0 4px; line-height: 1.25; }
header p { margin: 0; color: #C5DED2; }
h2 { margin: 24px 0 8px; font-size: 1rem; color: var(--accent); }
ul { margin: 0; padding: 0; list-style: none; background: var(--surface); border: 1px solid var(--border); border-radius: 14px; }
li { padding: 12px 16px; }
li + li { border-top: 1px solid var(--border); }`;

function renderLanguageLink(locale: Locale, currentLocale: Locale): string {
  const ariaCurrent = locale === currentLocale ? ' aria-current="page"' : '';
  return `<a href="?lang=${locale}" lang="${locale}"${ariaCurrent}>${languageNames[locale]}</a>`;
}

function renderSection(heading: string, items: string[]): string {
  if (items.length === 0) return '';
  const listItems = items.map((item) => `<li><bdi>${escapeHtml(item)}</bdi></li>`);
  return `<h2>${escapeHtml(heading)}</h2><ul>${listItems.join('')}</ul>`;
}

export function renderPrivacyPage(association: Association, locale: Locale): string {
  const { title, summary, sections, contactHeading } = privacyTranslations[locale];
  const { name, email, phone, address } = association;
  const contactDetails = [readIn(name, locale), email, phone, address].filter(Boolean);

  return `<!doctype html>
<html lang="${locale}" dir="${locale === 'ar' ? 'rtl' : 'ltr'}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Tanawub</title>
<style>${STYLES}</style>
<header><div>
<nav>${locales.map((linkLocale) => renderLanguageLink(linkLocale, locale)).join('')}</nav>
<h1>${title}</h1>
<p>${summary}</p>
</div></header>
<main>
${sections.map(({ heading, items }) => renderSection(heading, items)).join('\n')}
${renderSection(contactHeading, contactDetails)}
</main>
</html>`;
}
