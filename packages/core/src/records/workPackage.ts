import { z } from 'zod';
import { foldText } from '../format/foldText';
import { tradeSchema } from '../vocabulary';
import { idSchema, projectChildSchema } from './base';
import { lineItemSchema, type LineDraft, type LineItem } from './lineItem';

export const writtenItemSchema = lineItemSchema.pick({
  id: true,
  serviceCode: true,
  label: true,
  quantity: true,
  unit: true,
});
type WrittenItem = z.infer<typeof writtenItemSchema>;

export const workPackageSchema = projectChildSchema.extend({
  type: z.literal('workPackage'),
  zoneId: idSchema,
  name: z.string().trim().min(1).max(120),
  order: z.int(),
  description: z.string().max(50_000).default(''),
  state: z.enum(['proposed', 'approved', 'described']),
  trade: tradeSchema.optional(),
  isDescriptionEdited: z.boolean().optional(),
  /** Set while a description is asked for, so that the run resumes after a restart. */
  writing: z.enum(['waiting', 'failed']).optional(),
  /** The code of the refusal, while `writing` is `failed`. */
  failure: z.string().max(100).optional(),
  /** The items as they were written, which tells what the user has changed since. */
  writtenItems: z.array(writtenItemSchema).optional(),
  /** How many items of the last description were dropped as invalid. */
  unreadableCount: z.int().min(0).optional(),
});
export type WorkPackage = z.infer<typeof workPackageSchema>;

/** Its description was written before the last change to the structure. */
export function isOutdated({ state, description }: WorkPackage): boolean {
  return state === 'approved' && description !== '';
}

/** Two items with the same key are the same work. */
export function itemKey(
  item: Pick<LineDraft, 'serviceCode' | 'label'>,
): string {
  return item.serviceCode ?? foldText(item.label);
}

function isAsWritten(line: LineItem, item: WrittenItem): boolean {
  return (
    line.id === item.id &&
    line.label === item.label &&
    line.quantity === item.quantity &&
    line.unit === item.unit &&
    line.priceOrigin?.kind !== 'typed'
  );
}

export interface PackageItems {
  /** Still as they were written, so a new description may replace them. */
  untouched: LineItem[];
  /** Added or edited by the user, or accepted in another mode. */
  kept: LineItem[];
  /** The work that the user kept, moved or deleted, which is not proposed again. */
  settledKeys: Set<string>;
}

export function sortPackageItems(
  { id, writtenItems = [] }: WorkPackage,
  projectLines: readonly LineItem[],
): PackageItems {
  const lines = projectLines.filter(line => line.packageId === id);
  const untouched = lines.filter(line =>
    writtenItems.some(item => isAsWritten(line, item)),
  );
  const kept = lines.filter(line => !untouched.includes(line));
  const changed = writtenItems.filter(
    item => !untouched.some(line => line.id === item.id),
  );
  const settledKeys = new Set([...kept, ...changed].map(itemKey));
  return { untouched, kept, settledKeys };
}
