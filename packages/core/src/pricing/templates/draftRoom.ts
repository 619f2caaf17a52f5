import type { Priced } from '../../estimate';
import type { LineDraft } from '../../records';
import {
  TRADES,
  type Quality,
  type RoomType,
  type Trade,
} from '../../vocabulary';
import { draftLine, hasWorkToDo } from '../draftLine';
import { findService, type PriceBook, type Service } from '../priceBook';
import type { PricingContext } from '../PricingContext';
import type { MeasuredRoom } from '../takeOff/takeOff';
import type { RoomTemplate, WorkScope } from './entries';
import { DRY_ROOM, OUTDOORS, WHOLE_HOME } from './otherRooms';
import { BATHROOM, KITCHEN, TOILET, UTILITY_ROOM } from './wetRooms';

const ROOM_TEMPLATES: Record<RoomType, RoomTemplate> = {
  bathroom: BATHROOM,
  kitchen: KITCHEN,
  living: DRY_ROOM,
  bedroom: DRY_ROOM,
  toilet: TOILET,
  hall: DRY_ROOM,
  office: DRY_ROOM,
  utility: UTILITY_ROOM,
  outdoor: OUTDOORS,
  home: WHOLE_HOME,
  other: DRY_ROOM,
};

export const TEMPLATE_CODES = new Set(
  Object.values(ROOM_TEMPLATES)
    .flatMap(template => Object.values(template).flat())
    .map(entry => entry.code),
);

export interface TemplateService {
  service: Service;
  isTicked: boolean;
}

export interface TemplateLine {
  line: Priced<LineDraft>;
  isTicked: boolean;
}

/** A template's services, in the order in which their trades come on site. */
export function templateServices(
  roomType: RoomType,
  scope: WorkScope,
  book: PriceBook,
): TemplateService[] {
  const services = ROOM_TEMPLATES[roomType][scope].flatMap(entry => {
    // The operator may have taken a service out of the book.
    const service = findService(book, entry.code);
    if (!service) {
      return [];
    }
    const { isTicked, quantityRule = service.quantityRule } = entry;
    return [{ service: { ...service, quantityRule }, isTicked }];
  });
  return services.sort(
    (a, b) => TRADES.indexOf(a.service.trade) - TRADES.indexOf(b.service.trade),
  );
}

/** The lines on offer for a room, measured and priced. */
export function draftRoom(
  room: MeasuredRoom,
  scope: WorkScope,
  quality: Quality,
  context: PricingContext,
): TemplateLine[] {
  return templateServices(room.roomType ?? 'other', scope, context.book)
    .map(({ service, isTicked }) => ({
      line: draftLine(service, { room, quality, source: 'manual' }, context),
      isTicked,
    }))
    .filter(({ line }) => hasWorkToDo(line));
}

/** The trades that such a room usually calls for, which are its work packages. */
export function usualTrades(
  roomType: RoomType,
  scope: WorkScope,
  book: PriceBook,
): Trade[] {
  const trades = templateServices(roomType, scope, book)
    .filter(({ isTicked }) => isTicked)
    .map(({ service }) => service.trade);
  return [...new Set(trades)];
}
