import { groupBy } from '../../collections';
import { foldText } from '../../format';
import type { TermName } from '../working';
import { HOME_WIDE_BUNDLES, partsOf } from './bundles';
import type { DoubledWork } from './findings';
import { RIVALS, type Rivals } from './rivals';
import {
  isWholeHome,
  linesWithCode,
  type ReviewedLine,
  type RoomWork,
} from './roomWork';

const UNMEASURED: TermName[] = ['once', 'typical', 'relatedWork'];

export function findDoubledWork(rooms: RoomWork[]): DoubledWork[] {
  const homeLines = rooms.filter(isWholeHome).flatMap(work => work.lines);
  const roomLines = rooms
    .filter(work => !isWholeHome(work))
    .flatMap(work => work.lines);
  return [
    ...rooms.flatMap(repeatedLines),
    ...rooms.flatMap(work =>
      RIVALS.flatMap(rivals => rivalLines(work, rivals)),
    ),
    ...rooms.flatMap(work => bundledParts(work.lines, work)),
    ...bundledParts(linesWithCode(homeLines, HOME_WIDE_BUNDLES), {
      key: 'rooms',
      lines: roomLines,
    }),
    ...countedWithTheHome(homeLines, roomLines),
    ...RIVALS.flatMap(rivals => rivalsOfTheHome(homeLines, roomLines, rivals)),
  ];
}

function idsOf(lines: ReviewedLine[]): string[] {
  return lines.map(line => line.id);
}

function oneOfEachService(lines: ReviewedLine[]): [string, ReviewedLine][] {
  return [...new Map(lines.map(line => [line.serviceCode ?? '', line]))];
}

/** A typed quantity or a share may be for part of the room. A plain take-off is for all of it. */
function isTakenOff({ working }: ReviewedLine): boolean {
  const name = working?.terms[0]?.name;
  const isShare = working?.factor && !working.factor.perUnit;
  return name !== undefined && !UNMEASURED.includes(name) && !isShare;
}

function repeatedLines({ key, lines }: RoomWork): DoubledWork[] {
  const alike = groupBy(
    lines,
    line => line.serviceCode ?? foldText(line.label),
  );
  return [...alike].flatMap(([service, [first, ...repeats]]) => {
    if (!first || repeats.length === 0) {
      return [];
    }
    return {
      key: `repeated:${key}:${service.slice(0, 100)}`,
      reason: {
        en: `“${first.label}” is counted more than once in the same place.`,
        fr: `«\u00a0${first.label}\u00a0» figure plusieurs fois au même endroit.`,
      },
      lineIds: idsOf([first, ...repeats]),
    };
  });
}

function rivalLines(
  { key, lines }: RoomWork,
  { name, codes, reason }: Rivals,
): DoubledWork[] {
  const rivals = linesWithCode(lines, codes).filter(isTakenOff);
  return oneOfEachService(rivals).length > 1
    ? [{ key: `${name}:${key}`, reason, lineIds: idsOf(rivals) }]
    : [];
}

/** Such as laminate over the whole home, and tiles in its bathroom. */
function rivalsOfTheHome(
  homeLines: ReviewedLine[],
  roomLines: ReviewedLine[],
  { name, codes, reason }: Rivals,
): DoubledWork[] {
  const throughout = linesWithCode(homeLines, codes).find(isTakenOff);
  if (!throughout) {
    return [];
  }
  const otherCodes = codes.filter(code => code !== throughout.serviceCode);
  const rivals = linesWithCode(roomLines, otherCodes).filter(isTakenOff);
  return rivals.length > 0
    ? [{ key: `${name}:home`, reason, lineIds: idsOf([throughout, ...rivals]) }]
    : [];
}

function bundledParts(
  bundles: ReviewedLine[],
  { key, room, lines }: RoomWork,
): DoubledWork[] {
  return oneOfEachService(bundles).flatMap(([code, bundle]) => {
    const included = partsOf(code, room?.roomType);
    const parts = included.length > 0 ? linesWithCode(lines, included) : [];
    if (parts.length === 0) {
      return [];
    }
    const labels = oneOfEachService(parts)
      .map(([, part]) => part.label)
      .join(', ');
    return {
      key: `bundled:${key}:${code}`,
      reason: {
        en: `“${bundle.label}” already includes: ${labels}.`,
        fr: `«\u00a0${bundle.label}\u00a0» comprend déjà\u00a0: ${labels}.`,
      },
      lineIds: idsOf([bundle, ...parts]),
    };
  });
}

function countedWithTheHome(
  homeLines: ReviewedLine[],
  roomLines: ReviewedLine[],
): DoubledWork[] {
  // A rate, such as waste for each m², is an allowance that a room's own work adds to.
  const throughout = homeLines.filter(
    line => isTakenOff(line) && !line.working?.factor,
  );
  const inRooms = groupBy(roomLines, line => line.serviceCode);
  return oneOfEachService(throughout).flatMap(([code, line]) => {
    const repeats = inRooms.get(code);
    if (!repeats) {
      return [];
    }
    return {
      key: `repeated:home:${code}`,
      reason: {
        en: `“${line.label}” is counted for the whole home, and again in a room.`,
        fr: `«\u00a0${line.label}\u00a0» figure pour tout le logement, puis à nouveau dans une pièce.`,
      },
      lineIds: idsOf([line, ...repeats]),
    };
  });
}
