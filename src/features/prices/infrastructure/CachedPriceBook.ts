import { priceBookSchema, type PriceBook } from '@aplomb/core';
import isEqual from 'fast-deep-equal';
import type { ApiClient } from '../../../shared/infrastructure/api/ApiClient';
import type { JsonStorage } from '../../../shared/infrastructure/storage/JsonStorage';
import type { PriceBookRepository } from '../application/PriceBookRepository';

const STORAGE_KEY = 'priceBook';

export class CachedPriceBook implements PriceBookRepository {
  private book?: PriceBook;
  private refreshing?: Promise<PriceBook>;

  constructor(
    private readonly api: Pick<ApiClient, 'request'>,
    private readonly storage: JsonStorage,
  ) {}

  async read(): Promise<PriceBook> {
    return (await this.ownCopy()) ?? this.refresh();
  }

  refresh(): Promise<PriceBook> {
    this.refreshing ??= this.download().finally(() => {
      this.refreshing = undefined;
    });
    return this.refreshing;
  }

  private async ownCopy(): Promise<PriceBook | undefined> {
    this.book ??= await this.storage.read<PriceBook>(STORAGE_KEY);
    return this.book;
  }

  /** The ETag is left to the system's HTTP cache. */
  private async download(): Promise<PriceBook> {
    const reply = await this.api.request<unknown>({ url: '/prices' });
    const ownCopy = await this.ownCopy();
    if (ownCopy && isEqual(ownCopy, reply)) {
      return ownCopy;
    }
    const book = priceBookSchema.parse(reply);
    await this.storage.write({ [STORAGE_KEY]: book });
    this.book = book;
    return book;
  }
}
