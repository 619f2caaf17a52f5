import {
  computeTotals,
  isPriced,
  totalAtQuality,
  type EstimateTotals,
  type LineItem,
  type Project,
  type Quality,
} from '@aplomb/core';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';
import {
  useEstimateParts,
  useFormatter,
  useOpenProject,
  usePullToRefresh,
  useService,
  type PullToRefresh,
} from '../../../shared/ui';
import { SetQualityOfAllUseCase } from '../application/SetQualityOfAllUseCase';
import {
  estimateRows,
  type EstimateRow,
  type Grouping,
} from '../domain/estimateRows';

type EstimateSheet =
  { kind: 'line'; line?: LineItem } | { kind: 'quality'; quality: Quality };

export interface EstimateViewModel {
  project: Project;
  rows: EstimateRow[];
  totals: EstimateTotals;
  unpricedCount: number;
  /** The quality that every line has, if they share one. */
  sharedQuality?: Quality;
  totalAt: (quality: Quality) => number;
  grouping: Grouping;
  setGrouping: (grouping: Grouping) => void;
  refresh: PullToRefresh;
  sheet?: EstimateSheet;
  closeSheet: () => void;
  addLine: () => void;
  editLine: (line: LineItem) => void;
  askToSetQuality: (quality: Quality) => void;
  setQuality: (quality: Quality) => void;
}

export function useEstimateScreen(): EstimateViewModel {
  const { language } = useFormatter();
  const project = useOpenProject();
  const parts = useEstimateParts();
  const refresh = usePullToRefresh();
  const setQualityOfAll = useService(SetQualityOfAllUseCase);
  const [grouping, setGrouping] = useState<Grouping>('zone');
  const [sheet, setSheet] = useState<EstimateSheet>();
  const closeSheet = (): void => setSheet(undefined);
  const qualityEdit = useMutation({
    mutationFn: (quality: Quality) =>
      setQualityOfAll.execute(project.id, quality),
    onSettled: closeSheet,
  });

  const pricedLines = parts.lines.filter(isPriced);
  const qualities = [...new Set(pricedLines.map(line => line.quality))];
  const sharedQuality = qualities.length === 1 ? qualities[0] : undefined;

  return {
    project,
    rows: useMemo(
      () => estimateRows(parts, grouping, language),
      [parts, grouping, language],
    ),
    totals: computeTotals(pricedLines, project.surfaceM2),
    unpricedCount: parts.lines.length - pricedLines.length,
    sharedQuality,
    totalAt: quality => totalAtQuality(pricedLines, quality),
    grouping,
    setGrouping,
    refresh,
    sheet,
    closeSheet,
    addLine: () => setSheet({ kind: 'line' }),
    editLine: useCallback(line => setSheet({ kind: 'line', line }), []),
    askToSetQuality: quality =>
      setSheet(
        quality === sharedQuality ? undefined : { kind: 'quality', quality },
      ),
    setQuality: qualityEdit.mutate,
  };
}
