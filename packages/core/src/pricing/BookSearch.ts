import MiniSearch, { type SearchOptions } from 'minisearch';
import { foldText } from '../format';
import { TRADE_NAMES } from '../vocabulary';
import type { PriceBook, Service } from './priceBook';
import { TEMPLATE_CODES } from './templates/draftRoom';

export interface Mention {
  service: Service;
  score: number;
  /** One of its names is there in full, and no word is left over. */
  isExact: boolean;
}

const FIELD_WEIGHTS = {
  label: 4,
  keywords: 3,
  trade: 1,
  brands: 1,
  description: 0.3,
};

const STOP_WORDS = new Set(
  [
    'a an and are at be by change for from have i in is it like my of on or our redo the this to want we with would',
    'au aux avec ce changer d dans de des du en est et il j je l la le les ma mes mon nous ou par pour que refaire sur un une veux voudrais',
  ].flatMap(words => words.split(' ')),
);

/** These tell two services apart, but name none by themselves. */
const GENERAL_WORD =
  /^(add|extra|fit|install|lay|new|old|put|replac|ajout|ancien|mettre|nouv|pos|remplac)(e|er|es|ing|ation|ement|eau|elle)?[sx]?$/;

/** As separate words, this would be found in "air-to-water" too. */
const AIR_TO_AIR = /\bair\W(to\W)?air\b/g;

const SHORTEST_WORD_WITH_TYPO = 5;

/** Rounds to one typo, and to two from seven letters. */
const TYPOS_PER_LETTER = 0.22;
const VERB = /^(.{4,})(?:ing|ed|er)$/;

function allowingTypos(count: number): SearchOptions {
  return { fuzzy: term => term.length >= SHORTEST_WORD_WITH_TYPO && count };
}

/** A description is left out, since it also names what the service excludes. */
const EVERY_WORD: SearchOptions = {
  combineWith: 'AND',
  prefix: true,
  fields: ['label', 'keywords', 'trade', 'brands'],
};

const STRICT_TO_LOOSE: SearchOptions[] = [
  EVERY_WORD,
  { ...EVERY_WORD, ...allowingTypos(1) },
  allowingTypos(1),
  { ...EVERY_WORD, ...allowingTypos(2), fields: ['label'] },
];

/** Both languages make most plurals with a final s or x. */
function toSingular(word: string): string {
  return word.length > 3 ? word.replace(/[sx]$/, '') : word;
}

/** On its own, "par" is the start of "parquet" and no stop word. */
function splitWords(text: string): string[] {
  const words =
    foldText(text)
      .replace(AIR_TO_AIR, 'airair')
      .match(/[a-z0-9]+/g) ?? [];
  const tellingWords = words.filter(word => !STOP_WORDS.has(word));
  return tellingWords.length > 0 ? tellingWords : words;
}

/** Whoever types "bath" most often wants an everyday one, and seldom only its removal or fitting. */
function prominence({ code, trade, unit }: Service): number {
  const isSideJob =
    trade === 'stripOut' || unit === 'hour' || code.endsWith('-labour');
  if (isSideJob) {
    return 0.6;
  }
  return TEMPLATE_CODES.has(code) ? 1.5 : 1;
}

/** "Painted" and "isoler" stand for all the words that start like them. */
function stemsOf(words: string[]): string[] {
  return words.flatMap(word => VERB.exec(word)?.[1] ?? []);
}

/** How many words the longest of a service's names has, among those that were matched in full. */
function longestNameMatched(
  { label, keywords }: Service,
  terms: string[],
): number {
  const names = [...Object.values(label), ...Object.values(keywords).flat()]
    .map(splitWords)
    .filter(words => words.every(word => terms.includes(toSingular(word))));
  return Math.max(0, ...names.map(words => words.length));
}

/** Finds services by their words in either language. Indexing takes a moment, so keep one for each book. */
export class BookSearch {
  private readonly index = new MiniSearch({
    fields: Object.keys(FIELD_WEIGHTS),
    storeFields: ['service'],
    tokenize: splitWords,
    processTerm: toSingular,
    searchOptions: {
      boost: FIELD_WEIGHTS,
      boostDocument: (_id, _term, stored) =>
        prominence(stored?.service as Service),
    },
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

  /** For a search box: the services with every word, or failing that the nearest ones, best first. */
  find(query: string): Service[] {
    for (const options of STRICT_TO_LOOSE) {
      const found = this.search(query, options);
      if (found.length > 0) {
        return found;
      }
    }
    return [];
  }

  /** For free text, such as a chat message: the services nearest to any of its words. */
  shortlist(text: string, limit: number): Service[] {
    const distinctWords = [...new Set(splitWords(text))].join(' ');
    return this.search(distinctWords, allowingTypos(1)).slice(0, limit);
  }

  /** For a few words of a message: the services whose label or keywords they come nearest to spelling out. */
  mentionedIn(phrase: string): Mention[] {
    const words = [...new Set(splitWords(phrase))];
    const tellingWords = words.filter(word => !GENERAL_WORD.test(word));
    const unknownWords = tellingWords.filter(
      word => this.search(word, {}).length === 0,
    );
    const queries = [
      ...words,
      { queries: unknownWords, ...allowingTypos(TYPOS_PER_LETTER) },
      { queries: stemsOf(words), prefix: true },
    ];
    return this.index
      .search({ queries }, { fields: ['label', 'keywords'] })
      .filter(({ queryTerms }) =>
        queryTerms.some(term => !GENERAL_WORD.test(term)),
      )
      .map(({ service, terms, queryTerms, score }) => {
        const nameLength = longestNameMatched(service, terms);
        return {
          service,
          score: score * (1 + nameLength) ** 2,
          isExact:
            nameLength > 0 &&
            tellingWords.every(word =>
              queryTerms.some(term => word.startsWith(term)),
            ),
        };
      })
      .sort(
        (a, b) => Number(b.isExact) - Number(a.isExact) || b.score - a.score,
      );
  }

  private search(query: string, options: SearchOptions): Service[] {
    return this.index.search(query, options).map(result => result.service);
  }
}
