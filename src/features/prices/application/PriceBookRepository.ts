import type { PriceBook } from '@aplomb/core';
import type { InjectionToken } from 'tsyringe';

/** The phone's copy of the price book. The book stays the same object until its content changes. */
export interface PriceBookRepository {
  /** Needs the server only while the phone has no copy. */
  read(): Promise<PriceBook>;
  /** Brings the copy up to date with the server. */
  refresh(): Promise<PriceBook>;
}

export const PRICE_BOOK: InjectionToken<PriceBookRepository> = Symbol(
  'PriceBookRepository',
);
