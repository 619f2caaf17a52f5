import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import {
  CONTENT_COLUMN,
  EmptyState,
  LoadingState,
  Screen,
  SearchField,
  Segmented,
  TabHeader,
} from '../../../shared/ui';
import { AboutTheBook } from '../components/AboutTheBook';
import { ServiceRow } from '../components/ServiceRow';
import { ServiceSheet } from '../components/ServiceSheet';
import { TradeRow } from '../components/TradeRow';
import { BOOK_FILTERS, type BookRow } from '../domain/bookRows';
import { usePricesScreen } from '../hooks/usePricesScreen';

export function PricesScreen(): ReactElement {
  const { t } = useTranslation();
  const prices = usePricesScreen();
  const { context, filter, isSearching, showService, toggleTrade } = prices;
  const header = <TabHeader icon={BookOpen} title={t('prices.title')} />;

  if (!context) {
    return (
      <Screen header={header}>
        <LoadingState query={prices.loading} />
      </Screen>
    );
  }

  function renderRow(row: BookRow): ReactElement {
    return row.kind === 'trade' ? (
      <TradeRow entry={row} onPress={() => toggleTrade(row.trade)} />
    ) : (
      <ServiceRow
        service={row.service}
        myPrice={row.myPrice}
        isFirst={row.isFirst}
        isLast={row.isLast}
        onPress={showService}
      />
    );
  }
  const isBrowsing = filter === 'all' && !isSearching;
  const emptyState = isSearching ? (
    <EmptyState
      icon={SearchX}
      title={t('prices.noMatch.title')}
      message={t(`prices.noMatch.${filter}`)}
    />
  ) : (
    <EmptyState
      icon={Bookmark}
      title={t('prices.noneOfMine.title')}
      message={t('prices.noneOfMine.message')}
    />
  );

  return (
    <Screen header={header}>
      <View className={`${CONTENT_COLUMN} gap-3 pb-2`}>
        <SearchField
          label={t('prices.search')}
          value={prices.search}
          onChange={prices.setSearch}
        />
        <Segmented
          label={t('prices.show')}
          choices={BOOK_FILTERS.map(value => ({
            value,
            label: t(`prices.filters.${value}`),
          }))}
          selected={filter}
          onSelect={prices.setFilter}
        />
      </View>
      <FlatList
        // A new list starts from its top.
        key={`${filter}/${isSearching}`}
        {...prices.refresh}
        data={prices.rows}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={
          isBrowsing ? <AboutTheBook book={context.book} /> : null
        }
        ListEmptyComponent={emptyState}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerClassName={`${CONTENT_COLUMN} grow pb-6`}
      />
      {prices.shownService && (
        <ServiceSheet
          service={prices.shownService}
          context={context}
          onClose={() => showService(undefined)}
        />
      )}
    </Screen>
  );
}
