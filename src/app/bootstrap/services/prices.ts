import { QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { DependencyContainer } from 'tsyringe';
import {
  CachedPriceBook,
  LoadPricingContextUseCase,
  PRICE_BOOK,
  SaveMyPriceUseCase,
} from '../../../features/prices';
import { CONNECTION, RECORDS } from '../../../shared/application/tokens';
import { ApiClient } from '../../../shared/infrastructure/api/ApiClient';
import { JsonStorage } from '../../../shared/infrastructure/storage/JsonStorage';
import { cacheKeys } from '../../../shared/ui';
import type { Provide } from '../Provide';

const FRESH_FOR_MS = 6 * 60 * 60_000;

export function providePrices(provide: Provide): void {
  provide(
    PRICE_BOOK,
    get => new CachedPriceBook(get(ApiClient), get(JsonStorage)),
  );
  provide(
    LoadPricingContextUseCase,
    get => new LoadPricingContextUseCase(get(PRICE_BOOK), get(RECORDS)),
  );
  provide(SaveMyPriceUseCase, get => new SaveMyPriceUseCase(get(RECORDS)));
}

/** Keeps the phone's price book current, until the function that it returns is called. */
export function startPrices(container: DependencyContainer): () => void {
  const priceBook = container.resolve(PRICE_BOOK);
  const queries = container.resolve(QueryClient);
  let freshUntil = 0;

  async function refreshIfStale(): Promise<void> {
    if (Date.now() < freshUntil) {
      return;
    }
    try {
      queries.setQueryData(cacheKeys.priceBook, await priceBook.refresh());
      freshUntil = Date.now() + FRESH_FOR_MS;
    } catch {
      // The phone's copy serves until the next try. A screen that finds none shows why.
    }
  }

  const stopWatchingNetwork = container
    .resolve(CONNECTION)
    .subscribe((now, before) => {
      const isBack =
        (now.isOnline && !before.isOnline) ||
        (now.isServerReachable && !before.isServerReachable);
      if (isBack) {
        void refreshIfStale();
      }
    });
  const appState = AppState.addEventListener('change', refreshIfStale);
  void refreshIfStale();

  return () => {
    appState.remove();
    stopWatchingNetwork();
  };
}
