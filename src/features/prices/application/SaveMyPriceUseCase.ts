import type { ThreePrices } from '@aplomb/core';
import { v5 as derivedId } from 'uuid';
import {
  ACCOUNT_SCOPE,
  type RecordRepository,
} from '../../../shared/application/ports/RecordRepository';

const MY_PRICE_NAMESPACE = '6f1d3c52-8a47-4b0e-9c21-5e7a90b4d318';

export class SaveMyPriceUseCase {
  constructor(private readonly records: RecordRepository) {}

  execute(
    serviceCode: string,
    { unitPriceLow, unitPriceMid, unitPriceHigh }: ThreePrices,
  ): Promise<void> {
    // Two phones that each save a price for the service write the same record.
    const id = derivedId(serviceCode, MY_PRICE_NAMESPACE);
    const fields = { serviceCode, unitPriceLow, unitPriceMid, unitPriceHigh };
    return this.records.edit(ACCOUNT_SCOPE, editor => {
      if (editor.find('myPrice', id)) {
        editor.change('myPrice', id, fields);
      } else {
        editor.add('myPrice', fields, id);
      }
    });
  }
}
