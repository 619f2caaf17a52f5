import { BookSearch, type PriceBook, type Service } from '@aplomb/core';

const indexes = new WeakMap<PriceBook, BookSearch>();

/** Best match first. A book is indexed once, on its first search. */
export function searchBook(book: PriceBook, query: string): Service[] {
  const index = indexes.get(book) ?? new BookSearch(book);
  indexes.set(book, index);
  return index.find(query);
}
