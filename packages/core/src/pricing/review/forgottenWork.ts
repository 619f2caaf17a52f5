import type { RoomType } from '../../vocabulary';
import { draftLine } from '../draftLine';
import { findService, type PriceBook } from '../priceBook';
import type { PricingContext } from '../PricingContext';
import { takeOff } from '../takeOff/takeOff';
import { partsOf } from './bundles';
import type { Suggestion } from './findings';
import {
  isWholeHome,
  linesWithCode,
  type ReviewedLine,
  type RoomWork,
} from './roomWork';
import { BUILDING_RULES } from './rules/building';
import type { CompanionRule } from './rules/CompanionRule';
import { ENVELOPE_RULES } from './rules/envelope';
import { FINISH_RULES } from './rules/finishes';
import { FITTING_RULES } from './rules/fittings';
import { WASTE_RULE } from './rules/waste';

const ROOM_RULES = [...FITTING_RULES, ...FINISH_RULES, WASTE_RULE];

/** One scaffold or ventilation system serves every room. */
const PROJECT_RULES = [...ENVELOPE_RULES, ...BUILDING_RULES];

export const COMPANION_RULES = [...ROOM_RULES, ...PROJECT_RULES];

export function findForgottenWork(
  rooms: RoomWork[],
  context: PricingContext,
): Suggestion[] {
  const project = { key: 'project', lines: rooms.flatMap(work => work.lines) };
  const homeWide = coveredCodes(
    rooms.filter(isWholeHome).flatMap(work => work.lines),
  );
  const home = rooms.find(work => work.room?.roomType === 'home')?.room;
  const surfaceM2 = home?.areaM2 ?? context.surfaceM2;
  const forHome = rooms
    .filter(isWholeHome)
    .flatMap(work => applyRules(ROOM_RULES, work, homeWide, context));
  // Suggested for a room as well, work for the whole home could be added twice.
  const suggestedCodes = forHome.flatMap(({ line }) => line.serviceCode ?? []);
  const takenCareOf = new Set([...homeWide, ...suggestedCodes]);
  const forRooms = rooms
    .filter(work => !isWholeHome(work))
    .flatMap(work => applyRules(ROOM_RULES, work, takenCareOf, context));
  return [
    ...forHome,
    ...forRooms,
    ...applyRules(PROJECT_RULES, project, homeWide, { ...context, surfaceM2 }),
  ];
}

function coveredCodes(lines: ReviewedLine[], roomType?: RoomType): Set<string> {
  const codes = new Set(lines.map(line => line.serviceCode ?? ''));
  return new Set(
    [...codes].flatMap(code => [code, ...partsOf(code, roomType)]),
  );
}

function applyRules(
  rules: CompanionRule[],
  work: RoomWork,
  homeWide: Set<string>,
  context: PricingContext,
): Suggestion[] {
  const covered = coveredCodes(work.lines, work.room?.roomType);
  const suggestions: Suggestion[] = [];
  for (const rule of rules) {
    const isCovered = [rule.suggest, ...(rule.unless ?? [])].some(
      code => covered.has(code) || homeWide.has(code),
    );
    const suggestion = isCovered ? undefined : applyRule(rule, work, context);
    if (suggestion) {
      suggestions.push(suggestion);
      covered.add(rule.suggest);
    }
  }
  return suggestions;
}

/** A line that the user turned into hours or a lump sum no longer says how large it is. */
function isInBookUnit(
  { serviceCode = '', unit }: ReviewedLine,
  book: PriceBook,
): boolean {
  return unit === findService(book, serviceCode)?.unit;
}

function applyRule(
  rule: CompanionRule,
  { key, room, zoneId, lines }: RoomWork,
  context: PricingContext,
): Suggestion | undefined {
  if (rule.onlyIn && rule.onlyIn !== room?.roomType) {
    return undefined;
  }
  const causes = linesWithCode(lines, rule.when);
  const [cause] = causes;
  const service = cause && findService(context.book, rule.suggest);
  if (!cause || !service) {
    return undefined;
  }
  const sized = causes.filter(line => isInBookUnit(line, context.book));
  return {
    key: `forgotten:${key}:${service.code}`,
    kind: 'forgotten',
    reason: rule.reason,
    room,
    zoneId,
    line: {
      ...draftLine(
        service,
        { room, quality: cause.quality, source: 'manual' },
        context,
      ),
      ...rule.quantity?.(sized, quantityRule =>
        takeOff({ ...service, quantityRule }, room, context),
      ),
    },
  };
}
