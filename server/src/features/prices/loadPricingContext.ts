import type { Language, PricingContext, Project } from '@aplomb/core';
import type { ServerContext } from '../../shared/ServerContext';
import { listRecords } from '../records';

export async function loadPricingContext(
  { db, priceBook }: ServerContext,
  ownerId: string,
  { city, site, surfaceM2 }: Project,
  language: Language,
): Promise<PricingContext> {
  const myPrices = await listRecords(db, ownerId, 'myPrice');
  return { book: priceBook, myPrices, city, site, surfaceM2, language };
}
