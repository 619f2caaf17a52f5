import {
  foldText,
  templateServices,
  TRADE_NAMES,
  TRADES,
  type BookSearch,
  type Service,
  type TemplateService,
  type Trade,
} from '@aplomb/core';
import type { Brief } from './loadBrief';

export interface Shortlist {
  trade: Trade;
  /** What such a package holds when nothing more is known. */
  usual: Service[];
  /** What a model may choose besides. */
  others: Service[];
}

const MOST_OTHERS = 8;
const SEARCH_DEPTH = 60;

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

function distinct(services: Service[]): Service[] {
  return services.filter(
    (service, index) =>
      services.findIndex(({ code }) => code === service.code) === index,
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
  const { workPackage, zone } = brief;
  const namedTrade = tradeNamed(workPackage.name);
  const [match] = namedTrade ? [] : search.find(workPackage.name);
  const trade = namedTrade ?? match?.trade ?? workPackage.trade ?? 'other';
  const [likeliest = [], ...lessLikely] = servicesOfTrade(trade, brief);
  const isOneJob = match && !likeliest.some(({ code }) => code === match.code);
  const usual = isOneJob ? [match] : likeliest;
  const mentioned = search
    .shortlist(`${workPackage.name} ${zone?.note ?? ''}`, SEARCH_DEPTH)
    .filter(service => service.trade === trade);
  const others = distinct([...usual, ...mentioned, ...lessLikely.flat()]).slice(
    usual.length,
  );
  return { trade, usual, others: others.slice(0, MOST_OTHERS) };
}
