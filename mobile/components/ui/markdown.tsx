import { use } from 'react';
import { Text as NativeText } from 'react-native';
import MarkdownDisplay, {
  MarkdownIt,
  type ASTNode,
  type RenderRules,
} from 'react-native-markdown-display';
import type { Locale } from '@tanawub/shared/fields';
import type { Palette } from '@/constants/palette';
import { fontFamilies, typeStyle, type Variant } from '@/constants/typography';
import { useLook } from '@/hooks/look';
import { isOpenable, openLink } from '@/lib/links';
import { preserveTypedText } from '@/lib/markdown';
import {
  getDirectionMark,
  getTextDirection,
  isolateNumbers,
  type TextDirection,
} from '@/lib/text-direction';
import { Direction, DirectionSupportContext } from './direction';
import { getTextAlign } from './text';

const parser = Object.assign(MarkdownIt({ linkify: true, breaks: true }).use(preserveTypedText), {
  validateLink: isOpenable,
});

const getNodeText = ({ children, content }: ASTNode): string =>
  children.length > 0 ? children.map(getNodeText).join(' ') : content;

/** Each top-level block has its own direction, since one text can hold two languages. */
function createRules(
  defaultDirection: TextDirection,
  mirrorsTextAlign: boolean,
  language?: Locale,
): RenderRules {
  const layouts = new Map<ASTNode, { direction: TextDirection; mark: string }>();

  /** `parents` lists the ancestors of `node`, and ends with the top-level block and the body. */
  function getLayout(node: ASTNode, parents: ASTNode[] = []) {
    const block = parents.at(-2) ?? node;
    let layout = layouts.get(block);
    if (!layout) {
      const text = getNodeText(block);
      const direction = getTextDirection(text, language) ?? defaultDirection;
      layout = { direction, mark: getDirectionMark(text, direction) };
      layouts.set(block, layout);
    }
    return layout;
  }

  return {
    // A remote image would tell its host who is reading.
    image: () => null,
    body: (node, children) =>
      node.children.map((block, index) => (
        <Direction key={block.key} of={getLayout(block).direction}>
          {children[index]}
        </Direction>
      )),
    textgroup(node, children, parents, styles) {
      const { direction, mark } = getLayout(node, parents);
      const textAlign = getTextAlign('start', direction, mirrorsTextAlign && direction === 'rtl');
      return (
        <NativeText
          key={node.key}
          style={[styles.textgroup, { writingDirection: direction, textAlign }]}
        >
          {mark}
          {children}
        </NativeText>
      );
    },
    softbreak: (node, _children, parents) => `\n${getLayout(node, parents).mark}`,
    text: (node, _children, parents, _styles, inheritedStyle) => (
      <NativeText key={node.key} style={inheritedStyle}>
        {getLayout(node, parents).direction === 'rtl' ? isolateNumbers(node.content) : node.content}
      </NativeText>
    ),
  };
}

function createStyles(palette: Palette, direction: TextDirection) {
  const getTypeStyle = (variant: Variant) => typeStyle(variant, direction === 'rtl');
  const heading = { ...getTypeStyle('headline'), marginTop: 12 };
  const code = { color: palette.text, backgroundColor: palette.fill, borderWidth: 0 };
  const rule = { borderColor: palette.border };
  return {
    body: { ...getTypeStyle('body'), color: palette.text },
    // `maxWidth` makes a long URL wrap.
    textgroup: { flexShrink: 1, maxWidth: '100%' },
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
    fence: code,
    table: rule,
    tr: rule,
  } as const;
}

/** Renders an officer's Markdown. `language` is the language that it was entered under. */
export function Markdown({ children, language }: { children: string; language?: Locale }) {
  const look = useLook();
  const { mirrorsTextAlign } = use(DirectionSupportContext);
  const direction = getTextDirection(children, language) ?? look.direction;
  return (
    <Direction of={direction}>
      <MarkdownDisplay
        markdownit={parser}
        rules={createRules(direction, mirrorsTextAlign, language)}
        style={createStyles(look.palette, direction)}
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

/** Returns the first paragraph or heading of `markdown` as plain text. */
export function getExcerpt(markdown: string): string {
  const blocks: { children: { type: string; content: string }[] | null }[] = parser.parse(
    markdown.slice(0, 600),
    {},
  );
  const pieces = blocks.find((block) => block.children)?.children ?? [];
  return pieces.map(({ type, content }) => (type.endsWith('break') ? ' ' : content)).join('');
}
