import { foldText } from '@aplomb/core';
import { heightOf, widthOf } from '../../../shared/documents/Box';
import { findLine, type Line } from '../document/lines';
import type { PrintedWork } from '../Findings';

interface Sentence {
  text: string;
  isFirstOfRow: boolean;
}

const HEADER =
  /^\W*description\W*$|performance recommandee|diagnostic de performance|^recommandations d/;
const ACTION =
  /^\W*([il]sol|remplac|[il]nstall|chang|refai|refection|mettre en place|mise en place|pose|ajout|calorifug|raccord|equip|renforc|cre(er|ation))/;
const ADVICE = /^\W*(si|avant|veill\w+|attention|pour|il|ne|en cas|lors)\b/;
const NOTHING_TO_DO =
  /^\W*(aucun|pas de)|sans objet|non necessaire|en meme temps que/;
const FEWEST_WORDS = 3;
/** It follows a warning sign, which OCR reads as a letter or two. */
const NOTE = /^.{0,4}travaux (a realiser|pouvant)/;
const FOR_CO_OWNERSHIP = /par la copropri/;
/** The next column, where it runs into this one. */
const PERFORMANCE = /\s(R|U[wd]|S?COP|Rendement( PC[SI])?) ?[=>≥].*$/;
/** These are in heights of a line. */
const DEEPEST_INDENT = 3;
const ROW_GAP = 1;

/** The lines that start where the works do. A row's name, in the column before, would fall mid-sentence. */
function descriptionColumn(table: Line[]): Line[] {
  const [anchor = findLine(table, /^\W*description/)] = table
    .filter(line => ACTION.test(line.folded))
    .sort((a, b) => widthOf(b) - widthOf(a));
  if (!anchor) {
    return [];
  }
  const indent = heightOf(anchor) * DEEPEST_INDENT;
  return table
    .filter(line => Math.abs(line.left - anchor.left) < indent)
    .filter(({ folded }) => /[a-z]{2}/.test(folded) && !HEADER.test(folded));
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

function isWork(folded: string, isFirstOfRow: boolean): boolean {
  const isStatement =
    folded.split(' ').length >= FEWEST_WORDS &&
    !ADVICE.test(folded) &&
    !NOTHING_TO_DO.test(folded);
  return ACTION.test(folded) || (isFirstOfRow && isStatement);
}

export function isInstruction(sentence: string): boolean {
  return ACTION.test(foldText(sentence));
}

/** The works in a table, without the advice that follows each. */
export function parseWorks(table: Line[]): PrintedWork[] {
  const works: PrintedWork[] = [];
  for (const { text, isFirstOfRow } of toSentences(descriptionColumn(table))) {
    const folded = foldText(text);
    const last = works.at(-1);
    if (NOTE.test(folded)) {
      if (last && FOR_CO_OWNERSHIP.test(folded)) {
        last.isForCoOwnership = true;
      }
    } else if (isWork(folded, isFirstOfRow)) {
      works.push({ printed: text, isForCoOwnership: false });
    }
  }
  return works;
}
