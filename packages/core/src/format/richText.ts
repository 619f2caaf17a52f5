export interface RichSpan {
  text: string;
  isBold: boolean;
}

export interface RichBlock {
  kind: 'heading' | 'bullet' | 'paragraph';
  spans: RichSpan[];
}

const HEADING_MARK = /^#{1,6}\s+/;
const BULLET_MARK = /^[-*•]\s+/;
const BOLD = /\*\*([^*]+)\*\*/;

function toSpans(text: string): RichSpan[] {
  // Splitting on a pattern with one group puts what it captured at the odd places.
  return text
    .split(BOLD)
    .map((part, index) => ({ text: part, isBold: index % 2 === 1 }))
    .filter(span => span.text !== '');
}

function toBlock(line: string): RichBlock {
  if (HEADING_MARK.test(line)) {
    return { kind: 'heading', spans: toSpans(line.replace(HEADING_MARK, '')) };
  }
  if (BULLET_MARK.test(line)) {
    return { kind: 'bullet', spans: toSpans(line.replace(BULLET_MARK, '')) };
  }
  return { kind: 'paragraph', spans: toSpans(line) };
}

/** Reads a package's description: `## headings`, `- bullets` and `**bold**`. Anything else, links and HTML too, is plain text. */
export function parseRichText(markdown: string): RichBlock[] {
  return markdown
    .split(/[\r\n]+/)
    .map(line => line.trim())
    .filter(Boolean)
    .map(toBlock);
}
