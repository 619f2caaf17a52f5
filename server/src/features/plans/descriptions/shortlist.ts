import {
  foldText,
  partsOf,
  templateServices,
  TRADE_NAMES,
  TRADES,
  type BookSearch,
  type Service,
  type TemplateService,
  type Trade,
} from '@aplomb/core';
import { roomTypeOf } from '../labels/roomWords';
import { noteClauses } from '../noteClauses';
import type { Brief } from './loadBrief';

export interface Shortlist {
  trade: Trade;
  /** What such a package holds when nothing more is known. */
  usual: Service[];
  /** What the note mentions, and a model may therefore add or take out. */
  addable: Service[];
  removable: Service[];
}

/** It only says where, and would be found as a bath. */
const BATHROOM = /bathrooms?|salles? de bains?/gi;
const TURNED_DOWN = /(instead of|au lieu d).*?(?=[.,;\n]| and | et |$)/gi;
const FEWEST_PARTS_OF_BUNDLE = 4;

/** What a trade most often comes for, in a room whose templates do not call on it. */
const STAPLES: Partial<Record<Trade, string[]>> = {
  siteSetup: ['site-protection'],
  stripOut: ['waste-removal'],
  masonry: ['partition-opening'],
  roof: ['roof-overhaul'],
  facade: ['facade-renovation'],
  windows: ['pvc-window'],
  insulation: ['internal-wall-insulation'],
  partitions: ['plasterboard-partition'],
  joinery: ['internal-door'],
  electrics: ['socket', 'light-point', 'light-switch'],
  plumbing: ['new-water-point'],
  heating: ['electric-radiator'],
  ventilation: ['extractor-fan'],
  tiling: ['floor-tiling'],
  sanitary: ['basin', 'basin-tap'],
  kitchen: ['fitted-kitchen'],
  painting: ['paint-walls'],
  floors: ['vinyl-floor'],
  outdoor: ['timber-deck'],
};

/** Labour alone and all-in prices would overlap the package's other items. */
function isPlainItem({ code, unit }: Service): boolean {
  return (
    unit !== 'hour' &&
    !code.endsWith('-labour') &&
    partsOf(code).length < FEWEST_PARTS_OF_BUNDLE
  );
}

/** For each clause of the note that is not about another room, the trade's services that it names. */
function mentionsOf(
  note: string,
  trade: Trade,
  { zone }: Brief,
  search: BookSearch,
): Service[][] {
  return noteClauses(note)
    .filter(clause => [undefined, zone?.roomType].includes(roomTypeOf(clause)))
    .map(clause =>
      search
        .mentionedIn(clause.replace(BATHROOM, ''))
        .map(({ service }) => service)
        .filter(service => service.trade === trade && isPlainItem(service)),
    );
}

function tradeNamed(name: string): Trade | undefined {
  return TRADES.find(trade =>
    Object.values(TRADE_NAMES[trade]).some(tradeName =>
      `${foldText(tradeName)} `.startsWith(`${foldText(name)} `),
    ),
  );
}

/** The trade's services for such a room, in lists from the likeliest to the least. */
function servicesOfTrade(
  trade: Trade,
  { zone, pricing: { book } }: Brief,
): Service[][] {
  const { roomType = 'other', workScope = 'renovate' } = zone ?? {};
  const [asked = [], renovation = [], gutting = []] = [
    workScope,
    'renovate' as const,
    'gut' as const,
  ].map(scope =>
    templateServices(roomType, scope, book).filter(
      ({ service }) => service.trade === trade,
    ),
  );
  const ticked = (entries: TemplateService[]): TemplateService[] =>
    entries.filter(entry => entry.isTicked);
  const templates = [
    ticked(asked),
    ticked(renovation),
    asked,
    ticked(gutting),
    gutting,
  ];
  return [
    ...templates.map(entries => entries.map(entry => entry.service)),
    book.services.filter(({ code }) => STAPLES[trade]?.includes(code)),
  ].filter(services => services.length > 0);
}

/** A package named after a trade gets that trade's work. Any other name is looked up in the book. */
export function shortlistFor(brief: Brief, search: BookSearch): Shortlist {
  const { workPackage } = brief;
  const namedTrade = tradeNamed(workPackage.name);
  const [match] = namedTrade ? [] : search.find(workPackage.name);
  const trade = namedTrade ?? match?.trade ?? workPackage.trade ?? 'other';
  const [likeliest = []] = servicesOfTrade(trade, brief);
  const isOneJob = match && !likeliest.some(({ code }) => code === match.code);
  const usual = isOneJob ? [match] : likeliest;
  const note = brief.zone?.note ?? '';
  const mentions = mentionsOf(note, trade, brief, search);
  const wishes = mentionsOf(
    note.replace(TURNED_DOWN, ''),
    trade,
    brief,
    search,
  );
  const isAmong = (services: Service[], { code }: Service): boolean =>
    services.some(service => service.code === code);
  const nearest = new Set(wishes.flatMap(services => services.slice(0, 1)));
  return {
    trade,
    usual,
    addable: [...nearest].filter(service => !isAmong(usual, service)),
    removable: usual.filter(service => isAmong(mentions.flat(), service)),
  };
}
