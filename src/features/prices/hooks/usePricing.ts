import { liveRecords, type PricingContext, type Project } from '@aplomb/core';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { ACCOUNT_SCOPE } from '../../../shared/application/ports/RecordRepository';
import {
  cacheKeys,
  useFormatter,
  useScopeRecords,
  useService,
  type Loading,
} from '../../../shared/ui';
import { PRICE_BOOK } from '../application/PriceBookRepository';

export interface Pricing {
  /** Absent until the book is on the phone. */
  context?: PricingContext;
  /** For `LoadingState`, while there is no context. */
  loading: Loading;
}

/** What prices a project's work. With no project, prices are national. */
export function usePricing({
  city,
  site,
  surfaceM2,
}: Partial<Project> = {}): Pricing {
  const { language } = useFormatter();
  const priceBook = useService(PRICE_BOOK);
  const account = useScopeRecords(ACCOUNT_SCOPE);
  const book = useQuery({
    queryKey: cacheKeys.priceBook,
    queryFn: () => priceBook.read(),
  });

  const context = useMemo(
    () =>
      book.data &&
      account.data && {
        book: book.data,
        myPrices: liveRecords(account.data, 'myPrice'),
        city,
        site,
        surfaceM2,
        language,
      },
    [book.data, account.data, city, site, surfaceM2, language],
  );
  const { error, refetch } = book.data ? account : book;
  return { context, loading: { error, refetch } };
}
