import { foldText } from '@aplomb/core';
import { toNumber } from '../document/numbers';

/** `2,200`, `9 000` and `1.250,5`, as different countries write them. */
const GROUPED_NUMBER =
  /\d{1,3}(?:[ .,]\d{3}){1,2}(?!\d)(?:[.,]\d+)?|\d+(?:[.,]\d+)?/g;
const PERCENTAGE = /\d{1,3}(?:[.,]\d)?(?= ?%)/g;

/** OCR misreads some of what a model reads well in the picture. */
const FEWEST_FOUND = 0.6;

function wordsOf(text: string): string[] {
  return foldText(text).match(/\p{L}{3,}/gu) ?? [];
}

function isMostlyIn<Item>(printed: Set<Item>, claimed: Item[]): boolean {
  const found = claimed.filter(item => printed.has(item));
  return found.length > claimed.length * FEWEST_FOUND;
}

/** What a document's text holds, against which a model's claims are checked. */
export class Printed {
  private readonly numbers: Set<number>;
  private readonly shares: Set<number>;
  private readonly words: Set<string>;

  constructor(text: string) {
    this.numbers = new Set(text.match(GROUPED_NUMBER)?.map(toNumber));
    this.shares = new Set(text.match(PERCENTAGE)?.map(toNumber));
    this.words = new Set(wordsOf(text));
  }

  /** The figure, if the document prints it. */
  figure(claimed: number | null): number | undefined {
    return claimed !== null && this.numbers.has(claimed) ? claimed : undefined;
  }

  hasMostShares(claimed: number[]): boolean {
    return isMostlyIn(this.shares, claimed);
  }

  hasMostWords(claimed: string): boolean {
    return isMostlyIn(this.words, wordsOf(claimed));
  }
}
