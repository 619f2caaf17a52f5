import { computeTotals, isPriced, type Project } from '@aplomb/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { ACCOUNT_SCOPE } from '../../../shared/application/ports/RecordRepository';
import { PROJECT_BIN, RECORDS } from '../../../shared/application/tokens';
import {
  useAppNavigation,
  useEstimateParts,
  useOpenProject,
  useService,
} from '../../../shared/ui';
import type { ProjectFields } from '../application/StartProjectUseCase';
import { tradeShares, type TradeShare } from '../domain/tradeShares';

type ProjectSheet = 'actions' | 'edit';

interface ProjectViewModel {
  project: Project;
  total: number;
  lineCount: number;
  shares: TradeShare[];
  sheet?: ProjectSheet;
  openSheet: (sheet: ProjectSheet) => void;
  closeSheet: () => void;
  openEstimate: () => void;
  saveChanges: (changes: Partial<ProjectFields>) => Promise<void>;
  deleteProject: () => void;
}

export function useProjectScreen(): ProjectViewModel {
  const navigation = useAppNavigation();
  const records = useService(RECORDS);
  const bin = useService(PROJECT_BIN);
  const project = useOpenProject();
  const parts = useEstimateParts();
  const [sheet, setSheet] = useState<ProjectSheet>();
  const deletion = useMutation({ mutationFn: () => bin.put(project.id) });
  const closeSheet = (): void => setSheet(undefined);

  return {
    project,
    total: computeTotals(parts.lines).total,
    lineCount: parts.lines.filter(isPriced).length,
    shares: tradeShares(parts),
    sheet,
    openSheet: setSheet,
    closeSheet,
    openEstimate: () =>
      navigation.navigate('Estimate', { projectId: project.id }),
    saveChanges: async changes => {
      await records.edit(ACCOUNT_SCOPE, editor =>
        editor.change('project', project.id, changes),
      );
      closeSheet();
    },
    deleteProject: () => {
      closeSheet();
      navigation.popToTop();
      deletion.mutate();
    },
  };
}
