import type { Offer, Project } from '@aplomb/core';
import { useMemo, useState } from 'react';
import {
  useAppNavigation,
  useEstimateParts,
  useOpenProject,
  useProjectRecords,
} from '../../../shared/ui';
import { compareOffers, type ComparedOffer } from '../domain/compareOffers';

type OffersSheet = { kind: 'offer'; offer?: Offer } | { kind: 'bid' };

interface OffersViewModel {
  project: Project;
  ranking: ComparedOffer[];
  selected?: ComparedOffer;
  /** False while the estimate has none of the offers' trades. */
  isComparable: boolean;
  select: (offerId: string) => void;
  sheet?: OffersSheet;
  openSheet: (sheet: OffersSheet) => void;
  closeSheet: () => void;
  openEstimate: () => void;
}

export function useOffersScreen(): OffersViewModel {
  const navigation = useAppNavigation();
  const project = useOpenProject();
  const offers = useProjectRecords('offer');
  const estimate = useEstimateParts();
  const ranking = useMemo(
    () => compareOffers(offers, estimate),
    [offers, estimate],
  );
  const [selectedId, select] = useState<string>();
  const [sheet, setSheet] = useState<OffersSheet>();

  return {
    project,
    ranking,
    selected:
      ranking.find(({ offer }) => offer.id === selectedId) ?? ranking[0],
    isComparable: ranking.some(({ parts }) =>
      parts.some(part => part.expected),
    ),
    select,
    sheet,
    openSheet: setSheet,
    closeSheet: () => setSheet(undefined),
    openEstimate: () =>
      navigation.navigate('Estimate', { projectId: project.id }),
  };
}
