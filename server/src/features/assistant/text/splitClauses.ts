const SENTENCE_END = /[!?;\n]|\.(?!\d)/;
const CLAUSE_END = /,(?!\d)|\+| (?:and|but|then|with|et|mais|puis|avec) /i;

function split(text: string, separator: RegExp): string[] {
  return text
    .split(separator)
    .map(part => part.trim())
    .filter(Boolean);
}

export function splitSentences(text: string): string[] {
  return split(text, SENTENCE_END);
}

/** Pieces of a message that each name about one thing. */
export function splitClauses(text: string): string[] {
  return splitSentences(text).flatMap(sentence => split(sentence, CLAUSE_END));
}
