import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHeader,
  Button,
  Caption,
  EmptyState,
  IconButton,
  IconRow,
  Notice,
  Screen,
  ScreenScroll,
} from '../../../shared/ui';
import { BidSheetExport } from '../../export';
import { OfferComparison } from '../components/OfferComparison';
import { OfferDetails } from '../components/OfferDetails';
import { OfferRanking } from '../components/OfferRanking';
import { OfferSheet } from '../components/OfferSheet';
import { useOffersScreen } from '../hooks/useOffersScreen';

export function OffersScreen(): ReactElement {
  const { t } = useTranslation();
  const offers = useOffersScreen();
  const { selected, isComparable, sheet } = offers;
  const addOffer = (): void => offers.openSheet({ kind: 'offer' });
  const addButton = (
    <IconButton icon={Plus} label={t('offers.add')} onPress={addOffer} />
  );

  return (
    <Screen
      header={
        <BackHeader
          title={t('offers.title')}
          subtitle={offers.project.name}
          action={addButton}
        />
      }
    >
      <ScreenScroll>
        {selected ? (
          <>
            <Caption>
              {t(isComparable ? 'offers.likeForLike' : 'offers.asQuoted')}
            </Caption>
            <OfferRanking
              ranking={offers.ranking}
              selected={selected}
              isComparable={isComparable}
              onSelect={offers.select}
            />
            {!isComparable && (
              <Notice
                message={t('offers.nothingToCompare')}
                action={{
                  label: t('estimate.title'),
                  onPress: offers.openEstimate,
                }}
              />
            )}
            <OfferComparison compared={selected} />
            <OfferDetails
              offer={selected.offer}
              onEdit={() =>
                offers.openSheet({ kind: 'offer', offer: selected.offer })
              }
            />
          </>
        ) : (
          <EmptyState
            icon={Scale}
            title={t('offers.empty.title')}
            message={t('offers.empty.message')}
          >
            <Button
              icon={Plus}
              label={t('offers.empty.action')}
              onPress={addOffer}
            />
          </EmptyState>
        )}
        <IconRow
          icon={FileSpreadsheet}
          title={t('offers.bidSheet.title')}
          detail={t('offers.bidSheet.detail')}
          onPress={() => offers.openSheet({ kind: 'bid' })}
        />
      </ScreenScroll>
      {sheet?.kind === 'offer' && (
        <OfferSheet
          offer={sheet.offer}
          onSaved={offers.select}
          onClose={offers.closeSheet}
        />
      )}
      {sheet?.kind === 'bid' && <BidSheetExport onClose={offers.closeSheet} />}
    </Screen>
  );
}
