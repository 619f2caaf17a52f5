import {
  findMyPrice,
  groupBy,
  TRADES,
  type MyPrice,
  type PricingContext,
  type Service,
  type Trade,
} from '@aplomb/core';
import { searchBook } from './searchBook';

export const BOOK_FILTERS = ['all', 'mine'] as const;
export type BookFilter = (typeof BOOK_FILTERS)[number];

export interface TradeEntry {
  kind: 'trade';
  key: string;
  trade: Trade;
  serviceCount: number;
  isOpen: boolean;
}

export interface ServiceEntry {
  kind: 'service';
  key: string;
  service: Service;
  myPrice?: MyPrice;
  isFirst: boolean;
  isLast: boolean;
}

/** The book as one flat list, so that it can be virtualized. */
export type BookRow = TradeEntry | ServiceEntry;

interface BookView {
  query: string;
  filter: BookFilter;
  openTrades: Trade[];
}

function serviceRows(services: Service[], myPrices: MyPrice[]): BookRow[] {
  return services.map((service, index) => ({
    kind: 'service',
    key: service.code,
    service,
    myPrice: findMyPrice(service.code, myPrices),
    isFirst: index === 0,
    isLast: index === services.length - 1,
  }));
}

function rowsByTrade(
  { book, myPrices }: PricingContext,
  openTrades: Trade[],
): BookRow[] {
  const byTrade = groupBy(book.services, service => service.trade);
  return TRADES.flatMap((trade): BookRow[] => {
    const services = byTrade.get(trade);
    if (!services) {
      return [];
    }
    const isOpen = openTrades.includes(trade);
    const serviceCount = services.length;
    return [
      { kind: 'trade', key: `trade/${trade}`, trade, serviceCount, isOpen },
      ...(isOpen ? serviceRows(services, myPrices) : []),
    ];
  });
}

export function bookRows(
  context: PricingContext,
  { query, filter, openTrades }: BookView,
): BookRow[] {
  const { book, myPrices } = context;
  if (!query && filter === 'all') {
    return rowsByTrade(context, openTrades);
  }
  const found = query ? searchBook(book, query) : book.services;
  const kept = found.filter(
    service => filter === 'all' || findMyPrice(service.code, myPrices),
  );
  return serviceRows(kept, myPrices);
}
