import {
  findService,
  isPriced,
  priceService,
  type Language,
  type LineItem,
  type Project,
} from '@aplomb/core';
import type { RecordRepository } from '../../../shared/application/ports/RecordRepository';
import type { LoadPricingContextUseCase } from '../../prices';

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
          editor.change('lineItem', line.id, priceService(service, pricing));
        } else {
          left.push(line);
        }
      }
      return left;
    });
  }
}
