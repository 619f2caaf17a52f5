import type { Priced } from '../estimate';
import type { LineDraft, LineSource } from '../records';
import type { Quality } from '../vocabulary';
import type { Service } from './priceBook';
import { priceService } from './priceService';
import type { PricingContext } from './PricingContext';
import type { Site } from './site';
import { takeOff, type MeasuredRoom, type TakeOff } from './takeOff/takeOff';
import { workOut } from './working';

const HIGH_CEILING_M = 3;

export interface LineChoices {
  /** Without one, the line is for the whole home. */
  room?: MeasuredRoom;
  /** Overrides the take-off. */
  quantity?: number;
  quality: Quality;
  source: LineSource;
}

/** A service of the book as a line: measured, priced, and worded in the user's language. */
export function draftLine(
  service: Service,
  { room, quantity, quality, source }: LineChoices,
  context: PricingContext,
): Priced<LineDraft> {
  const measured: TakeOff =
    quantity === undefined
      ? takeOff(service, room, context)
      : { quantity, working: { basis: 'read', terms: [] } };
  return {
    label: service.label[context.language],
    description: service.description[context.language],
    unit: service.unit,
    quality,
    brand: service.brands?.[quality],
    brands: service.brands,
    source,
    serviceCode: service.code,
    trade: service.trade,
    ...measured,
    ...priceService(service, { ...context, site: siteIn(room, context.site) }),
  };
}

/** False if the take-off found nothing, as with the paint above the tiles of a low bathroom. */
export function hasWorkToDo({ working }: LineDraft): boolean {
  return !working || working.terms.length === 0 || workOut(working) > 0;
}

/** A room's own height says more than what was said of the whole site. */
function siteIn(room?: MeasuredRoom, site?: Site): Site | undefined {
  return room?.heightM
    ? { ...site, hasHighCeilings: room.heightM > HIGH_CEILING_M }
    : site;
}
