import {
  draftLine,
  hasWorkToDo,
  itemKey,
  lineDraftSchema,
  type BookSearch,
  type DescribeReply,
  type LineDraft,
  type Trade,
} from '@aplomb/core';
import type { AiClient } from '../../../shared/ai/AiClient';
import { ApiError } from '../../../shared/http/ApiError';
import { askForItems, type Selection } from './askForItems';
import type { Brief } from './loadBrief';
import { shortlistFor, type Shortlist } from './shortlist';
import { writeDescription } from './writeDescription';

interface Tools {
  ai: AiClient;
  search: BookSearch;
  signal: AbortSignal;
}

const FROM_PLANS = { quality: 'standard', source: 'plans' } as const;
const NOTHING: Selection = { services: [], otherItems: [], unreadableCount: 0 };

const unpricedSchema = lineDraftSchema.omit({
  unitPriceLow: true,
  unitPriceMid: true,
  unitPriceHigh: true,
  priceOrigin: true,
});

function nothingIfNoModel(error: unknown): Selection {
  if (error instanceof ApiError && error.code === 'ai_unavailable') {
    return NOTHING;
  }
  throw error;
}

async function selectWork(
  brief: Brief,
  shortlist: Shortlist,
  tools: Tools,
): Promise<Selection> {
  const { workPackage, kept } = brief;
  // The usual work could double what the user chose in another mode: oak boards over their laminate.
  const isFilledElsewhere =
    kept.some(line => line.source !== 'plans') &&
    !workPackage.writtenItems?.length;
  if (isFilledElsewhere) {
    return NOTHING;
  }
  const hasChoiceToMake =
    Boolean(brief.zone?.note) || shortlist.usual.length === 0;
  const selection = hasChoiceToMake
    ? await askForItems(brief, shortlist, tools).catch(nothingIfNoModel)
    : NOTHING;
  if (selection.services.length + selection.otherItems.length > 0) {
    return selection;
  }
  return shortlist.usual.length > 0
    ? { ...selection, services: shortlist.usual }
    : {
        ...selection,
        otherItems: [{ label: workPackage.name, quantity: 1, unit: 'lump' }],
      };
}

function toItems(
  { services, otherItems }: Selection,
  trade: Trade,
  { zone, pricing }: Brief,
): LineDraft[] {
  const items = [
    ...services.map(service =>
      unpricedSchema.parse(
        draftLine(service, { room: zone, ...FROM_PLANS }, pricing),
      ),
    ),
    ...otherItems.map((item): LineDraft => ({
      ...item,
      ...FROM_PLANS,
      description: '',
      trade,
      working: { basis: 'assumed', terms: [] },
    })),
  ];
  return items
    .filter(hasWorkToDo)
    .filter(
      (item, index) =>
        items.findIndex(({ label }) => label === item.label) === index,
    );
}

/** The model fits the usual work to the note. Our code measures it and words the description. */
export async function describePackage(
  brief: Brief,
  tools: Tools,
): Promise<DescribeReply> {
  const shortlist = shortlistFor(brief, tools.search);
  const { trade } = shortlist;
  const selection = await selectWork(brief, shortlist, tools);
  const items = toItems(selection, trade, brief).filter(
    item => !brief.settledKeys.has(itemKey(item)),
  );
  const description = writeDescription(brief, {
    trade,

    items: [...brief.kept, ...items],
  });
  return {
    description,
    items,
    trade,
    unreadableCount: selection.unreadableCount,
  };
}
