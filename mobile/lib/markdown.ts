/** The members of markdown-it's state objects that the rules below use. */
interface InlineState {
  src: string;
  pos: number;
  pending: string;
}

interface Ruler<Rule> {
  before(nextRuleName: string, name: string, rule: Rule): void;
}

interface Parser {
  disable(ruleName: string): unknown;
  core: { ruler: Ruler<typeof escapeComparisons> };
  inline: { ruler: Ruler<typeof readLiteralAsterisks> };
}

const OPERAND_END = /[\p{L}\p{N}\p{M})%]/u;
const OPERAND_START = /[\p{L}\p{N}(]/u;

/** Reads asterisks inside a word (`1g*3/j`), or a single one before a digit (`1g *3`), as text. */
function readLiteralAsterisks(state: InlineState, silent: boolean): boolean {
  const { src, pos } = state;
  let end = pos;
  while (src[end] === '*') end++;
  if (end === pos) return false;

  const isInsideWord = OPERAND_END.test(src.charAt(pos - 1)) && OPERAND_START.test(src.charAt(end));
  const isMultiplier = end === pos + 1 && /\p{N}/u.test(src.charAt(end));
  if (!isInsideWord && !isMultiplier) return false;

  if (!silent) state.pending += src.slice(pos, end);
  state.pos = end;
  return true;
}

/** Escapes the sign of a line such as `> 38 °C`, which would otherwise start a quotation. */
function escapeComparisons(state: { src: string }): void {
  state.src = state.src.replace(/^([ \t]*(?:[-*+] +|\d+[.)] +)?)>(?==? *\p{N})/gmu, '$1\\>');
}

/** A markdown-it plugin that keeps doses, thresholds and indented paragraphs as they were typed. */
export function preserveTypedText(parser: Parser): void {
  parser.disable('code');
  parser.core.ruler.before('block', 'escape_comparisons', escapeComparisons);
  parser.inline.ruler.before('emphasis', 'literal_asterisks', readLiteralAsterisks);
}
