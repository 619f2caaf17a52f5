import { z } from 'zod';
import { groupBy } from '../collections';
import { tradeFinder, type EstimateParts } from '../estimate';
import { isMinimumCharge } from '../pricing';
import { fileKeySchema, idSchema, type LineItem } from '../records';
import {
  languageSchema,
  TRADES,
  tradeSchema,
  unitSystemSchema,
  type Trade,
} from '../vocabulary';
import { PDF_MIME_TYPE } from './files';

export const EXPORT_FORMATS = ['pdf', 'xlsx'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const EXPORT_MIME_TYPES: Record<ExportFormat, string> = {
  pdf: PDF_MIME_TYPE,
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export const exportRequestSchema = z.object({
  projectId: idSchema,
  format: z.enum(EXPORT_FORMATS),
  document: z.enum(['estimate', 'bid']).default('estimate'),
  /** Narrows a bid sheet, which otherwise has every trade. */
  trades: z.array(tradeSchema).min(1).max(TRADES.length).optional(),
  language: languageSchema.default('en'),
  unitSystem: unitSystemSchema.default('metric'),
  /** Today where the user is, which may not be the server's day. */
  date: z.iso.date().optional(),
});
export type ExportRequest = z.infer<typeof exportRequestSchema>;

/** Only an estimate's PDF shows the cover photo and the saved renderings. */
export function hasPictures({ document, format }: ExportRequest): boolean {
  return document === 'estimate' && format === 'pdf';
}

export const exportReplySchema = z.object({
  key: fileKeySchema,
  fileName: z.string(),
});
export type ExportReply = z.infer<typeof exportReplySchema>;

export interface BidLot {
  trade: Trade;
  lines: LineItem[];
}

/** What a bid sheet can ask for: every line, priced or not, but for minimum charges, which are not work. */
export function listBidLots({ packages, lines }: EstimateParts): BidLot[] {
  const byTrade = groupBy(
    lines.filter(line => !isMinimumCharge(line)),
    tradeFinder(packages),
  );
  return TRADES.map(trade => ({
    trade,
    lines: byTrade.get(trade) ?? [],
  })).filter(lot => lot.lines.length > 0);
}
