import MarkdownDisplay, { MarkdownIt, type RenderRules } from 'react-native-markdown-display';
import { fontFamilies, typeStyle, type Variant } from '@/constants/typography';
import { useLook, type Look } from '@/hooks/look';
import { isOpenable, openLink } from '@/lib/links';
import { isArabic } from '@/lib/names';
import { Direction } from './direction';
import { textAlignOf } from './text';

const parser = Object.assign(MarkdownIt({ linkify: true, breaks: true }), {
  validateLink: isOpenable,
});

// A remote image would tell its host who is reading.
const rules: RenderRules = { image: () => null };

function stylesOf({ palette }: Look, direction: Look['direction']) {
  const type = (variant: Variant) => typeStyle(variant, direction === 'rtl');
  const heading = { ...type('headline'), marginTop: 12 };
  const code = { color: palette.text, backgroundColor: palette.fill, borderWidth: 0 };
  const rule = { borderColor: palette.border };
  return {
    body: { ...type('body'), color: palette.text },
    textgroup: {
      writingDirection: direction,
      textAlign: textAlignOf('start', direction, direction),
      flexShrink: 1,
    },
    paragraph: { marginTop: 6, marginBottom: 6 },
    ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, heading])),
    strong: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
    link: { color: palette.primaryText },
    blockquote: {
      backgroundColor: palette.accentSoft,
      borderLeftWidth: 0,
      borderRadius: 9,
      marginLeft: 0,
      marginVertical: 6,
      paddingHorizontal: 12,
    },
    hr: { backgroundColor: palette.border, marginVertical: 8 },
    code_inline: code,
    code_block: code,
    fence: code,
    table: rule,
    tr: rule,
  } as const;
}

/** Markdown that an officer wrote, in the direction of its own script. */
export function Markdown({ children }: { children: string }) {
  const direction = isArabic(children) ? 'rtl' : 'ltr';
  return (
    <Direction of={direction}>
      <MarkdownDisplay
        markdownit={parser}
        rules={rules}
        style={stylesOf(useLook(), direction)}
        onLinkPress={(url) => {
          openLink(url);
          return false;
        }}
      >
        {children}
      </MarkdownDisplay>
    </Direction>
  );
}

/** The first paragraph or heading, without its marks. */
export function excerptOf(markdown: string): string {
  const blocks: { children: { type: string; content: string }[] | null }[] = parser.parse(
    markdown.slice(0, 600),
    {},
  );
  const pieces = blocks.find((block) => block.children)?.children ?? [];
  return pieces.map(({ type, content }) => (type.endsWith('break') ? ' ' : content)).join('');
}
