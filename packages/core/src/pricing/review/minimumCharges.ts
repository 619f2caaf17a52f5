import { sumLines } from '../../estimate';
import { sumAmounts } from '../../money';
import type { LineDraft } from '../../records';
import type { Trade, Translated } from '../../vocabulary';
import { draftLine } from '../draftLine';
import type { Service } from '../priceBook';
import type { PricingContext } from '../PricingContext';
import type { DoubledWork, Suggestion } from './findings';
import { linesWithCode, type ReviewedLine } from './roomWork';

/** One contractor, who may cover several trades in a visit. */
interface Contractor {
  name: Translated;
  trades: [Trade, ...Trade[]];
  minimum: number;
}

const CONTRACTORS: Contractor[] = [
  {
    name: { en: 'mason', fr: 'maçon' },
    trades: ['masonry', 'facade'],
    minimum: 300,
  },
  { name: { en: 'roofer', fr: 'couvreur' }, trades: ['roof'], minimum: 300 },
  {
    name: { en: 'plasterer', fr: 'plaquiste' },
    trades: ['partitions', 'insulation'],
    minimum: 300,
  },
  {
    name: { en: 'joiner', fr: 'menuisier' },
    trades: ['joinery', 'windows', 'kitchen'],
    minimum: 200,
  },
  {
    name: { en: 'electrician', fr: 'électricien' },
    trades: ['electrics', 'ventilation'],
    minimum: 250,
  },
  {
    name: { en: 'plumber', fr: 'plombier' },
    trades: ['plumbing', 'sanitary', 'heating'],
    minimum: 150,
  },
  {
    name: { en: 'tiler or floor layer', fr: 'carreleur ou solier' },
    trades: ['floors', 'tiling'],
    minimum: 300,
  },
  {
    name: { en: 'painter', fr: 'peintre' },
    trades: ['painting'],
    minimum: 250,
  },
  {
    name: { en: 'landscaper', fr: 'paysagiste' },
    trades: ['outdoor'],
    minimum: 300,
  },
];

/** Each is a visit of its own at a flat fee, travel included. */
const FLAT_FEE_VISITS = [
  'chimney-sweeping',
  'heating-service',
  'electrical-inspection',
  'shutter-repair',
];

function minimumCharge({
  name,
  trades: [trade],
  minimum,
}: Contractor): Service {
  return {
    code: `minimum-charge-${trade}`,
    trade,
    label: {
      en: `Top-up to the minimum charge (${name.en})`,
      fr: `Complément au minimum de facturation (${name.fr})`,
    },
    description: {
      en: 'Brings a small job up to the least that is billed for a visit, with travel and setting up.',
      fr: 'Porte une petite intervention au minimum facturé, déplacement et mise en place compris.',
    },
    keywords: { en: [], fr: [] },
    unit: 'lump',
    unitPriceLow: minimum,
    unitPriceMid: minimum,
    unitPriceHigh: minimum,
    quantityRule: { measure: 'one' },
  };
}

export function isMinimumCharge(line: LineDraft): boolean {
  return CONTRACTORS.some(
    contractor => minimumCharge(contractor).code === line.serviceCode,
  );
}

function linesOf<Line extends LineDraft>(
  { trades }: Contractor,
  lines: Line[],
): Line[] {
  return lines.filter(
    line =>
      trades.includes(line.trade ?? 'other') &&
      !FLAT_FEE_VISITS.includes(line.serviceCode ?? ''),
  );
}

/** A line for what the contractor's work lacks to reach the minimum: negative once past it. */
function topUpLine(
  contractor: Contractor,
  lines: ReviewedLine[],
  context: PricingContext,
): Suggestion['line'] {
  const minimum = draftLine(
    minimumCharge(contractor),
    { quality: 'standard', source: 'manual' },
    context,
  );
  const work = linesOf(contractor, lines);
  const shortfall = sumAmounts([minimum.unitPriceMid, -sumLines(work)]);
  return {
    ...minimum,
    trade: work[0]?.trade,
    unitPriceLow: shortfall,
    unitPriceMid: shortfall,
    unitPriceHigh: shortfall,
  };
}

/** A contractor with `unsettled` lines gets no top-up yet, since those may reach the minimum. */
export function suggestTopUps(
  lines: ReviewedLine[],
  unsettled: LineDraft[],
  context: PricingContext,
): Suggestion[] {
  const isOpenToTopUp = (contractor: Contractor): boolean =>
    linesOf(contractor, lines).length > 0 &&
    linesOf(contractor, unsettled).length === 0 &&
    linesWithCode(lines, [minimumCharge(contractor).code]).length === 0;
  return CONTRACTORS.filter(isOpenToTopUp)
    .map((contractor): Suggestion => ({
      key: minimumCharge(contractor).code,
      kind: 'minimumCharge',
      reason: {
        en: `The work for the ${contractor.name.en} comes to less than is usually billed for a visit.`,
        fr: `Les travaux n’atteignent pas le minimum que facture un ${contractor.name.fr}.`,
      },
      line: topUpLine(contractor, lines, context),
    }))
    .filter(({ line }) => line.unitPriceMid > 0);
}

/** Top-ups that were added before the contractor's work grew. */
export function findNeedlessTopUps(
  lines: ReviewedLine[],
  context: PricingContext,
): DoubledWork[] {
  return CONTRACTORS.flatMap(contractor => {
    const { code } = minimumCharge(contractor);
    const topUps = linesWithCode(lines, [code]);
    if (
      topUps.length === 0 ||
      topUpLine(contractor, lines, context).unitPriceMid >= 0
    ) {
      return [];
    }
    return {
      key: `needless:${code}`,
      reason: {
        en: `The work for the ${contractor.name.en} has grown: lower or remove its minimum-charge top-up.`,
        fr: `Les travaux ont augmenté\u00a0: réduisez ou retirez le complément au minimum (${contractor.name.fr}).`,
      },
      lineIds: topUps.map(line => line.id),
    };
  });
}
