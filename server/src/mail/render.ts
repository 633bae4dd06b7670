import escapeHtml from 'escape-html';
import type { Locale } from '@tanawub/shared/fields';
import type { Detail, EmailMessage, Paragraph } from './message';

export interface Link {
  label: string;
  url: string;
}

// Mail clients drop style sheets, so every element has its style inline.
const styles = {
  body: 'margin:0;padding:16px;background:#F8FAFC',
  card: "max-width:520px;margin:0 auto;overflow:hidden;border:1px solid #E2E8F0;border-radius:14px;background:#FFFFFF;color:#0F172A;font:16px/1.5 'IBM Plex Sans Arabic',system-ui,Arial,sans-serif;overflow-wrap:break-word",
  banner:
    'padding:14px 20px;border-bottom:4px solid #C58A24;background:#0A4A35;color:#FFFFFF;font-size:18px;font-weight:700',
  heading: 'margin:0 0 16px;font-size:21px;line-height:1.35',
  sentence: 'margin:14px 0',
  panel: 'margin:8px 0;padding:6px 14px;border-radius:9px',
  label: 'color:#55647A;font-size:13px;font-weight:700',
  code: 'margin:14px 0;padding:14px;border-radius:9px;background:#E7F3EC;color:#1B5E3F;font-size:32px;font-weight:700;letter-spacing:6px;text-align:center',
  button:
    'display:block;margin:18px 0 12px;padding:12px;border-radius:12px;background:#1B5E3F;color:#FFFFFF;font-weight:500;text-align:center;text-decoration:none',
};

function renderParagraphText(paragraph: Paragraph): string {
  if (typeof paragraph === 'string') return paragraph;
  if ('code' in paragraph) return paragraph.code;
  return paragraph.details
    .map(({ label, value }) => `${label} ${[value].flat().join(' · ')}`)
    .join('\n');
}

export function renderText({ paragraphs }: EmailMessage, link?: Link): string {
  const footer = link ? `${link.label}\n${link.url}` : 'Tanawub';
  return [...paragraphs.map(renderParagraphText), footer].join('\n\n');
}

const escapeLines = (text: string) => escapeHtml(text).replace(/\r?\n/g, '<br>');

function renderDetailHtml({ label, value }: Detail): string {
  const valueHtml =
    typeof value === 'string'
      ? `<span dir="auto">${escapeLines(value)}</span>`
      : `<b>${escapeHtml(value[0])}</b><br>${escapeHtml(value[1])}`;
  return `<div style="margin:6px 0"><div style="${styles.label}">${escapeHtml(label)}</div>${valueHtml}</div>`;
}

function renderParagraphHtml(paragraph: Paragraph): string {
  if (typeof paragraph === 'string')
    return `<p style="${styles.sentence}">${escapeLines(paragraph)}</p>`;
  if ('code' in paragraph)
    return `<p dir="ltr" style="${styles.code}">${escapeHtml(paragraph.code)}</p>`;
  const background = paragraph.isHighlighted ? '#E7F3EC' : '#EDF1F6';
  return `<div style="${styles.panel};background:${background}">${paragraph.details.map(renderDetailHtml).join('')}</div>`;
}

/** Returns a document that loads no remote resource. All text of `message` is escaped. */
export function renderHtml(message: EmailMessage, locale: Locale, link?: Link): string {
  const { subject, heading = subject, paragraphs } = message;
  // Repeated on the card, because webmail removes the html element.
  const languageAttributes = `lang="${locale}" dir="${locale === 'ar' ? 'rtl' : 'ltr'}"`;
  const button = link
    ? `<a href="${escapeHtml(link.url)}" style="${styles.button}">${escapeHtml(link.label)}</a>`
    : '';

  return `<!doctype html>
<html ${languageAttributes}>
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(subject)}</title>
</head>
<body style="${styles.body}">
<div ${languageAttributes} style="${styles.card}">
<div style="${styles.banner}">${locale === 'ar' ? 'تطبيق تناوب' : 'Tanawub'}</div>
<div style="padding:20px 20px 8px">
<h1 style="${styles.heading}">${escapeHtml(heading)}</h1>
${paragraphs.map(renderParagraphHtml).join('\n')}
${button}
</div>
</div>
</body>
</html>`;
}
