import type { MyPrice } from '../records';
import type { Language } from '../vocabulary';
import type { PriceBook } from './priceBook';
import type { Site } from './site';

/** All that a quantity or a price depends on, besides the service and the room. */
export interface PricingContext {
  book: PriceBook;
  myPrices: MyPrice[];
  /** As the user typed it: a town, a postcode or a full address. */
  city?: string;
  site?: Site;
  /** The floor area of the whole home. */
  surfaceM2?: number;
  language: Language;
}
