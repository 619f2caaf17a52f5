import {
  computeTotals,
  isPriced,
  type EstimateTotals,
  type LineItem,
  type Project,
} from '@aplomb/core';
import { useCallback, useMemo, useState } from 'react';
import {
  useEstimateParts,
  useFormatter,
  useOpenProject,
  usePullToRefresh,
  type PullToRefresh,
} from '../../../shared/ui';
import {
  estimateRows,
  type EstimateRow,
  type Grouping,
} from '../domain/estimateRows';
import type { Finding } from '../domain/findings';
import { useReview, type Review } from './useReview';
import type { ZoneToDelete } from './useZoneDeletion';

type EstimateSheet =
  | { kind: 'add' }
  | { kind: 'line'; line: LineItem }
  | { kind: 'deleteZone'; zone: ZoneToDelete };

export interface EstimateViewModel {
  project: Project;
  /** The findings, while the review is open, and then the estimate. */
  rows: (Finding | EstimateRow)[];
  hasPricedLines: boolean;
  totals: EstimateTotals;
  review: Review;
  grouping: Grouping;
  setGrouping: (grouping: Grouping) => void;
  refresh: PullToRefresh;
  sheet?: EstimateSheet;
  closeSheet: () => void;
  addWork: () => void;
  editLine: (line: LineItem) => void;
  askToDeleteZone: (zone: ZoneToDelete) => void;
}

export function useEstimateScreen(): EstimateViewModel {
  const { language } = useFormatter();
  const project = useOpenProject();
  const parts = useEstimateParts();
  const review = useReview();
  const [grouping, setGrouping] = useState<Grouping>('zone');
  const [sheet, setSheet] = useState<EstimateSheet>();
  const rows = useMemo(
    () => estimateRows(parts, grouping, language),
    [parts, grouping, language],
  );

  return {
    project,
    rows: review.isOpen ? [...review.findings, ...rows] : rows,
    hasPricedLines: parts.lines.some(isPriced),
    totals: useMemo(
      () => computeTotals(parts.lines, project.surfaceM2),
      [parts.lines, project.surfaceM2],
    ),
    review,
    grouping,
    setGrouping,
    refresh: usePullToRefresh(),
    sheet,
    closeSheet: () => setSheet(undefined),
    addWork: () => setSheet({ kind: 'add' }),
    editLine: useCallback(line => setSheet({ kind: 'line', line }), []),
    askToDeleteZone: useCallback(
      zone => setSheet({ kind: 'deleteZone', zone }),
      [],
    ),
  };
}
