import {
  draftLine,
  findService,
  isPriced,
  type Language,
  type LineItem,
  type Project,
  type Zone,
} from '@aplomb/core';
import type {
  RecordEditor,
  RecordRepository,
} from '../../../shared/application/ports/RecordRepository';
import type { LoadPricingContextUseCase } from '../../prices';

function zoneOf(
  editor: RecordEditor,
  { packageId = '' }: LineItem,
): Zone | undefined {
  const workPackage = editor.find('workPackage', packageId);
  return workPackage && editor.find('zone', workPackage.zoneId);
}

export class PriceItemsUseCase {
  constructor(
    private readonly records: RecordRepository,
    private readonly loadPricing: LoadPricingContextUseCase,
  ) {}

  /** Resolves to the items that need a typed price: the book does not have them, or not in that unit. */
  async execute(
    project: Project,
    items: LineItem[],
    language: Language,
  ): Promise<LineItem[]> {
    const pricing = await this.loadPricing.execute(project, language);
    return this.records.edit(project.id, editor => {
      const unpriced = items
        .flatMap(({ id }) => editor.find('lineItem', id) ?? [])
        .filter(line => !isPriced(line));
      const left: LineItem[] = [];
      for (const line of unpriced) {
        const service = findService(pricing.book, line.serviceCode ?? '');
        if (service?.unit === line.unit) {
          const { unitPriceLow, unitPriceMid, unitPriceHigh, priceOrigin } =
            draftLine(
              service,
              { ...line, room: zoneOf(editor, line) },
              pricing,
            );
          editor.change('lineItem', line.id, {
            unitPriceLow,
            unitPriceMid,
            unitPriceHigh,
            priceOrigin,
          });
        } else {
          left.push(line);
        }
      }
      return left;
    });
  }
}
