import { foldText } from '@aplomb/core';

/** `2,200`, `9 000` and `1.250,5`: a separator before three digits is taken for thousands. */
const GROUPED_NUMBER =
  /\d{1,3}(?:[ .,]\d{3}){1,2}(?!\d)(?:[.,]\d+)?|\d+(?:[.,]\d+)?/g;

/** OCR misspells some words that a model reads well in the picture. */
const FEWEST_WORDS_FOUND = 0.6;

function wordsOf(text: string): string[] {
  return foldText(text).match(/\p{L}{3,}/gu) ?? [];
}

function toNumber(printed: string): number {
  return Number(printed.replace(/[ .,](?=\d{3}(?!\d))/g, '').replace(',', '.'));
}

/** What a document's text holds, against which a model's claims are checked. */
export class Printed {
  private readonly numbers: Set<number>;
  private readonly words: Set<string>;

  constructor(text: string) {
    this.numbers = new Set(text.match(GROUPED_NUMBER)?.map(toNumber));
    this.words = new Set(wordsOf(text));
  }

  /** The figure, if the document prints it. */
  figure(claimed: number | null): number | undefined {
    return claimed !== null && this.numbers.has(claimed) ? claimed : undefined;
  }

  hasWording(claimed: string): boolean {
    const words = wordsOf(claimed);
    const found = words.filter(word => this.words.has(word));
    return found.length > words.length * FEWEST_WORDS_FOUND;
  }
}
