import MiniSearch, { type SearchOptions } from 'minisearch';
import { foldText } from '../format';
import { TRADE_NAMES } from '../vocabulary';
import type { PriceBook, Service } from './priceBook';

const FIELD_WEIGHTS = {
  label: 4,
  keywords: 3,
  trade: 1,
  brands: 1,
  description: 0.3,
};

const STOP_WORDS = new Set(
  [
    'a an and are at be by for from have i in is it like my of on or our the this to want we with would',
    'au aux avec ce d dans de des du en est et il j je l la le les ma mes mon nous ou par pour que sur un une veux voudrais',
  ].flatMap(words => words.split(' ')),
);

const SHORTEST_WORD_WITH_TYPO = 5;

/** Both languages make most plurals with a final s or x. */
function toSearchTerm(word: string): string | null {
  if (STOP_WORDS.has(word)) {
    return null;
  }
  return word.length > 3 ? word.replace(/[sx]$/, '') : word;
}

function splitWords(text: string): string[] {
  return foldText(text).match(/[a-z0-9]+/g) ?? [];
}

function typoAllowance(term: string): number | false {
  return term.length >= SHORTEST_WORD_WITH_TYPO && 0.25;
}

/** Finds services by their words in either language. Indexing takes a moment, so keep one for each book. */
export class BookSearch {
  private readonly index = new MiniSearch({
    fields: Object.keys(FIELD_WEIGHTS),
    storeFields: ['service'],
    tokenize: splitWords,
    processTerm: toSearchTerm,
    searchOptions: { boost: FIELD_WEIGHTS },
  });

  constructor(book: PriceBook) {
    this.index.addAll(
      book.services.map(service => ({
        id: service.code,
        service,
        label: Object.values(service.label).join(' '),
        keywords: Object.values(service.keywords).flat().join(' '),
        trade: Object.values(TRADE_NAMES[service.trade]).join(' '),
        brands: Object.values(service.brands ?? {}).join(' '),
        description: Object.values(service.description).join(' '),
      })),
    );
  }

  /** For a search box: the services with every word, best first. Typos are tried only if there are none. */
  find(query: string): Service[] {
    const everyWord: SearchOptions = { combineWith: 'AND', prefix: true };
    const found = this.search(query, everyWord);
    return found.length > 0
      ? found
      : this.search(query, { ...everyWord, fuzzy: typoAllowance });
  }

  /** For free text, such as a chat message: the services nearest to any of its words. */
  shortlist(text: string, limit: number): Service[] {
    const distinctWords = [...new Set(splitWords(text))].join(' ');
    return this.search(distinctWords, { fuzzy: typoAllowance }).slice(0, limit);
  }

  private search(query: string, options: SearchOptions): Service[] {
    return this.index.search(query, options).map(result => result.service);
  }
}
