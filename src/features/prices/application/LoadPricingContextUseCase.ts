import type { Language, PricingContext, Project } from '@aplomb/core';
import {
  ACCOUNT_SCOPE,
  type RecordRepository,
} from '../../../shared/application/ports/RecordRepository';
import type { PriceBookRepository } from './PriceBookRepository';

export class LoadPricingContextUseCase {
  constructor(
    private readonly priceBook: PriceBookRepository,
    private readonly records: RecordRepository,
  ) {}

  async execute(
    { city, site, surfaceM2 }: Project,
    language: Language,
  ): Promise<PricingContext> {
    const book = await this.priceBook.read();
    const myPrices = await this.records.list(ACCOUNT_SCOPE, 'myPrice');
    return { book, myPrices, city, site, surfaceM2, language };
  }
}
