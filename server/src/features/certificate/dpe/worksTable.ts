import { foldText } from '@aplomb/core';
import { heightOf, widthOf } from '../../../shared/documents/Box';
import type { Line } from '../document/lines';
import type { PrintedWork } from '../Findings';

interface Sentence {
  text: string;
  isFirstOfRow: boolean;
}

const COLUMN_HEADER = /^\W*(lot|description|performance recommandee)\W*$/;
const ACTION =
  /^\W*([il]sol|remplac|[il]nstall|chang|refai|refection|mettre en place|mise en place|pose|ajout|calorifug|raccord|equip|renforc|cre(er|ation))/;
const ADVICE =
  /^\W*(si|avant|veill\w+|attention|pour|il|ne|en cas|lors)\b|en meme temps que/;
/** It follows a warning sign, which OCR reads as a letter or two. */
const NOTE = /^.{0,4}travaux (a realiser|pouvant)/;
const FOR_CO_OWNERSHIP = /par la copropri/;
/** The next column, where it runs into this one. */
const PERFORMANCE = /\s(R|U[wd]|S?COP|Rendement( PC[SI])?) ?[=>≥].*$/;
/** These are in heights of a line. */
const DEEPEST_INDENT = 3;
const ROW_GAP = 1;

/** The column of descriptions is the one with the longest line. The row's name, beside it, falls mid-sentence. */
export function descriptionColumn(table: Line[]): Line[] {
  const cells = table.filter(line => !COLUMN_HEADER.test(line.folded));
  const actions = cells.filter(line => ACTION.test(line.folded));
  const [longest] = (actions.length > 0 ? actions : cells).toSorted(
    (a, b) => widthOf(b) - widthOf(a),
  );
  return cells.filter(
    line =>
      longest &&
      /[a-z]{2}/.test(line.folded) &&
      Math.abs(line.left - longest.left) < heightOf(longest) * DEEPEST_INDENT,
  );
}

function startsSentence(line: Line, above: Line): boolean {
  const isAfterStop = /[.!]$/.test(above.text) || NOTE.test(above.folded);
  const isCapitalised = /^\W*\p{Lu}/u.test(line.text);
  return (
    isAfterStop ||
    NOTE.test(line.folded) ||
    (isCapitalised && (ACTION.test(line.folded) || ADVICE.test(line.folded)))
  );
}

function toSentences(column: Line[]): Sentence[] {
  const passages: Sentence[] = [];
  for (const [index, line] of column.entries()) {
    const above = column[index - 1];
    const passage = passages.at(-1);
    const text = line.text.replace(PERFORMANCE, '');
    const isFirstOfRow =
      !above || line.top - above.bottom > heightOf(line) * ROW_GAP;
    if (!passage || isFirstOfRow || startsSentence(line, above)) {
      passages.push({ text, isFirstOfRow });
    } else {
      passage.text += /\S[-/]$/.test(passage.text) ? text : ` ${text}`;
    }
  }
  return passages.flatMap(passage =>
    passage.text.split(/(?<=\.) (?=\p{Lu})/u).map((text, index) => ({
      text,
      isFirstOfRow: passage.isFirstOfRow && index === 0,
    })),
  );
}

/** The works in a column of descriptions, without the advice that follows each. */
export function parseWorks(column: Line[]): PrintedWork[] {
  const works: PrintedWork[] = [];
  for (const { text, isFirstOfRow } of toSentences(column)) {
    const folded = foldText(text);
    const last = works.at(-1);
    if (NOTE.test(folded)) {
      if (last && FOR_CO_OWNERSHIP.test(folded)) {
        last.isForCoOwnership = true;
      }
    } else if (ACTION.test(folded) || (isFirstOfRow && !ADVICE.test(folded))) {
      works.push({ printed: text, isForCoOwnership: false });
    }
  }
  return works;
}
