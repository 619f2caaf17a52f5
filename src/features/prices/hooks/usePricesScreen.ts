import type { PricingContext, Service, Trade } from '@aplomb/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useDeferredValue, useMemo, useState } from 'react';
import { SYNCHRONIZER } from '../../../shared/application/tokens';
import {
  cacheKeys,
  useService,
  type Loading,
  type PullToRefresh,
} from '../../../shared/ui';
import { PRICE_BOOK } from '../application/PriceBookRepository';
import { bookRows, type BookFilter, type BookRow } from '../domain/bookRows';
import { usePricing } from './usePricing';

interface PricesViewModel {
  context?: PricingContext;
  loading: Loading;
  rows: BookRow[];
  search: string;
  setSearch: (text: string) => void;
  isSearching: boolean;
  filter: BookFilter;
  setFilter: (filter: BookFilter) => void;
  toggleTrade: (trade: Trade) => void;
  shownService?: Service;
  showService: (service: Service | undefined) => void;
  refresh: PullToRefresh;
}

function useBookRefresh(): PullToRefresh {
  const priceBook = useService(PRICE_BOOK);
  const synchronizer = useService(SYNCHRONIZER);
  const queries = useQueryClient();
  const refresh = useMutation({
    mutationFn: async () => {
      queries.setQueryData(cacheKeys.priceBook, await priceBook.refresh());
      await synchronizer.syncNow();
    },
  });
  return { refreshing: refresh.isPending, onRefresh: () => refresh.mutate() };
}

export function usePricesScreen(): PricesViewModel {
  const { context, loading } = usePricing();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<BookFilter>('all');
  const [openTrades, setOpenTrades] = useState<Trade[]>([]);
  const [shownService, showService] = useState<Service>();
  const query = useDeferredValue(search.trim());

  return {
    context,
    loading,
    rows: useMemo(
      () => (context ? bookRows(context, { query, filter, openTrades }) : []),
      [context, query, filter, openTrades],
    ),
    search,
    setSearch,
    isSearching: query !== '',
    filter,
    setFilter,
    toggleTrade: trade =>
      setOpenTrades(
        openTrades.includes(trade)
          ? openTrades.filter(open => open !== trade)
          : [...openTrades, trade],
      ),
    shownService,
    showService,
    refresh: useBookRefresh(),
  };
}
