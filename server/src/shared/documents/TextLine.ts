import { boxAround, heightOf, isOnSameRow, type Box } from './Box';

/** Words that follow each other on one row. Two columns, or two cells of a table, are two lines. */
export interface TextLine extends Box {
  text: string;
  /** Set by OCR when it hesitated over a digit. */
  hasDoubtfulDigit?: boolean;
}

interface OpenLine {
  line: TextLine;
  last: TextLine;
}

/** These are fractions of the text's height. */
const WIDEST_WORD_GAP = 0.8;
const NARROWEST_SPACE = 0.12;
const OVERPRINT_SHIFT = 0.15;

/** Some programs make bold type by printing a run, or each of its characters, twice. */
function withoutOverprint(last: TextLine, run: TextLine): string {
  const shift = heightOf(run) * OVERPRINT_SHIFT;
  if (run.left - last.left < shift && run.text.startsWith(last.text)) {
    return run.text.slice(last.text.length);
  }
  const isOverLastCharacter =
    last.right - run.left > shift &&
    last.right - run.left < heightOf(run) &&
    last.text.endsWith(run.text.charAt(0));
  return isOverLastCharacter ? run.text.slice(1) : run.text;
}

/** What `run` adds to the line that ends with `last`, if it belongs there. */
function continuation(last: TextLine, run: TextLine): string | undefined {
  if (!isOnSameRow(last, run)) {
    return undefined;
  }
  const added = withoutOverprint(last, run);
  if (added !== run.text) {
    return added;
  }
  const gap = (run.left - last.right) / Math.min(heightOf(last), heightOf(run));
  if (Math.abs(gap) > WIDEST_WORD_GAP) {
    return undefined;
  }
  return gap > NARROWEST_SPACE ? ` ${added}` : added;
}

/** Joins runs of text by where they stand, whatever order they came in. Lines are listed from the top. */
export function joinIntoLines(runs: TextLine[]): TextLine[] {
  const lines: TextLine[] = [];
  let open: OpenLine[] = [];
  for (const run of runs.toSorted((a, b) => a.left - b.left)) {
    open = open.filter(({ last }) => run.left - last.right < heightOf(last));
    const host = open.find(({ last }) => continuation(last, run) !== undefined);
    if (host) {
      const text = host.line.text + continuation(host.last, run);
      Object.assign(host.line, boxAround(host.line, run), { text });
      host.line.hasDoubtfulDigit ||= run.hasDoubtfulDigit;
      host.last = run;
    } else {
      const line = { ...run };
      lines.push(line);
      open.push({ line, last: run });
    }
  }
  return lines
    .map(line => ({ ...line, text: line.text.replace(/\s+/g, ' ').trim() }))
    .sort((a, b) => a.top - b.top);
}
