import { foldText, LIMITS, type Room, type Service } from '@aplomb/core';
import { isInUnit, readFigures, type Figure } from '../text/readFigures';
import { namedThing } from '../text/readWish';
import { splitClauses } from '../text/splitClauses';
import type { ListedWork } from '../work/Job';

const SHORTEST_TELLING_WORD = 4;

export interface ChosenService {
  wish: string;
  service: Service;
}

/** A figure counts only if the user wrote it, in the service's unit, and not as the size of a room. */
function mayBeQuantity(figure: Figure, { unit }: Service, room: Room): boolean {
  const isRoomSize =
    figure.areaOf !== undefined ||
    (unit === 'm2' && !figure.isAmountOfWork && figure.value === room.areaM2);
  return (
    isInUnit(figure, unit) && !isRoomSize && figure.value <= LIMITS.quantity
  );
}

/** Gives each service the figure in its wish or, where the model left that out, in the user's own clause. */
export function withStatedQuantities(
  chosen: ChosenService[],
  room: Room,
  request: string,
): ListedWork[] {
  const written = readFigures(request);
  const clauses = splitClauses(request).map(foldText);
  return chosen.map(({ wish, service }) => {
    const possible = written
      .filter(figure => mayBeQuantity(figure, service, room))
      .map(figure => figure.value);
    const words = namedThing(wish)
      .split(' ')
      .filter(word => word.length >= SHORTEST_TELLING_WORD);
    const clause =
      clauses.find(
        text => words.length > 0 && words.every(word => text.includes(word)),
      ) ?? '';
    const stated = [wish, clause]
      .flatMap(readFigures)
      .find(
        ({ unit, value }) => unit === service.unit && possible.includes(value),
      );
    return { code: service.code, quantity: stated?.value };
  });
}
