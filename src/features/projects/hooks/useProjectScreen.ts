import { computeTotals, isPriced, type Project } from '@aplomb/core';
import { useState } from 'react';
import {
  useAppNavigation,
  useEstimateParts,
  useOpenProject,
} from '../../../shared/ui';
import { tradeShares, type TradeShare } from '../domain/tradeShares';

interface ProjectViewModel {
  project: Project;
  total: number;
  lineCount: number;
  shares: TradeShare[];
  isShowingActions: boolean;
  showActions: () => void;
  hideActions: () => void;
  openEstimate: () => void;
}

export function useProjectScreen(): ProjectViewModel {
  const navigation = useAppNavigation();
  const project = useOpenProject();
  const parts = useEstimateParts();
  const [isShowingActions, setIsShowingActions] = useState(false);

  return {
    project,
    total: computeTotals(parts.lines).total,
    lineCount: parts.lines.filter(isPriced).length,
    shares: tradeShares(parts),
    isShowingActions,
    showActions: () => setIsShowingActions(true),
    hideActions: () => setIsShowingActions(false),
    openEstimate: () =>
      navigation.navigate('Estimate', { projectId: project.id }),
  };
}
