import {
  findService,
  foldText,
  type BookSearch,
  type Room,
  type WorkScope,
} from '@aplomb/core';
import type { Conversation } from '../conversation/loadConversation';
import { namedThing, readKeptThing, readScope } from '../text/readWish';
import type { Job, UnlistedWork } from '../work/Job';
import { findRoomPart, type RoomPartName } from '../work/roomParts';
import { chooseService, OTHER_WORK } from './chooseService';
import { codeInContext } from './codeInContext';
import type { PlacedNote } from './placeNotes';
import { priceUnlistedWork } from './priceUnlistedWork';
import type { AskModel } from './Prompt';
import { shortlistServices } from './shortlistServices';
import { tidyWishes } from './tidyWishes';
import {
  withStatedQuantities,
  type ChosenService,
} from './withStatedQuantities';

/** A wish means one of these at most. */
interface Meaning {
  scope?: WorkScope;
  keptPart?: RoomPartName;
  chosen?: ChosenService;
  unlisted?: UnlistedWork;
  skipped?: string;
  isUnreadable?: boolean;
}

interface JobReading {
  job: Job;
  skipped: string[];
  unreadableCount: number;
}

/** The one fitting that shares its name with a room. */
const TOILET = /\b(toilet|loo|toilettes?|wc)\b/;
const NEW_TOILET = /\b(new|nouvelles?|neufs?|neuves?)\b/;
const OWN_WATER_HEATER = /thermodynami|heat.pump (water heater|cylinder)/;

/** A certificate lists one heat pump twice, under heating and under hot water. */
function withOneHeatPump(
  chosen: ChosenService[],
  request: string,
): ChosenService[] {
  const isSameMachine =
    chosen.some(({ service }) => service.code === 'air-water-heat-pump') &&
    !OWN_WATER_HEATER.test(foldText(request));
  return isSameMachine
    ? chosen.filter(({ service }) => service.code !== 'heat-pump-water-heater')
    : chosen;
}

/** Turns the wishes for a room into a job, asking the model about those that code cannot settle. */
export class JobReader {
  constructor(
    private readonly conversation: Conversation,
    private readonly search: BookSearch,
    private readonly ask: AskModel,
  ) {}

  async read({ room, scope, wishes }: PlacedNote): Promise<JobReading> {
    const { requestText } = this.conversation.thread;
    const meanings = await Promise.all(
      tidyWishes(wishes, this.search).map(wish => this.interpret(wish, room)),
    );
    const chosen = withOneHeatPump(
      meanings.flatMap(meaning => meaning.chosen ?? []),
      requestText,
    );
    return {
      job: {
        room,
        scope: meanings.findLast(meaning => meaning.scope)?.scope ?? scope,
        keptParts: meanings.flatMap(meaning => meaning.keptPart ?? []),
        listed: withStatedQuantities(chosen, room, requestText),
        unlisted: meanings.flatMap(meaning => meaning.unlisted ?? []),
      },
      skipped: meanings.flatMap(meaning => meaning.skipped ?? []),
      unreadableCount: meanings.filter(meaning => meaning.isUnreadable).length,
    };
  }

  private async interpret(wish: string, room: Room): Promise<Meaning> {
    const words = foldText(wish);
    const scope = readScope(wish);
    if (scope && !(TOILET.test(words) && NEW_TOILET.test(words))) {
      return { scope };
    }
    const keptThing = readKeptThing(wish);
    if (keptThing) {
      const parts = this.search
        .mentionedIn(keptThing)
        .map(({ service }) => findRoomPart(service.code));
      return { keptPart: parts.find(Boolean) };
    }
    return namedThing(wish) || TOILET.test(words)
      ? this.findWork(wish, room)
      : {};
  }

  private async findWork(wish: string, room: Room): Promise<Meaning> {
    const { language } = this.conversation.pricing;
    const code = await chooseService(wish, language, this.search, this.ask);
    if (code === undefined) {
      return { isUnreadable: true };
    }
    if (code !== OTHER_WORK) {
      return this.toMeaning(code, wish, room);
    }
    const unlisted = await priceUnlistedWork(wish, language, this.ask);
    // The model's own label can show that the work is in the book after all.
    const [nearest] = shortlistServices(unlisted?.label ?? '', this.search);
    return nearest?.isExact
      ? this.toMeaning(nearest.service.code, wish, room)
      : { unlisted, isUnreadable: !unlisted };
  }

  private toMeaning(code: string, wish: string, room: Room): Meaning {
    const { pricing, thread } = this.conversation;
    const service = findService(
      pricing.book,
      codeInContext(code, room, thread.requestText),
    );
    return service ? { chosen: { wish, service } } : { skipped: wish };
  }
}
