import { useMutation } from '@tanstack/react-query';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useEstimateParts,
  useFormatter,
  useOpenProject,
  useProjectRecords,
  useService,
} from '../../../shared/ui';
import { LoadPricingContextUseCase, usePricing } from '../../prices';
import { AcceptSuggestionUseCase } from '../application/AcceptSuggestionUseCase';
import { DismissFindingUseCase } from '../application/DismissFindingUseCase';
import { findingsIn, type Finding } from '../domain/findings';
import { useUndoToast } from './useUndoToast';

export interface Review {
  findings: Finding[];
  isOpen: boolean;
  toggle: () => void;
  accept: (key: string) => void;
  dismiss: (key: string) => void;
}

export function useReview(): Review {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const project = useOpenProject();
  const { context } = usePricing(project);
  const loadPricing = useService(LoadPricingContextUseCase);
  const acceptSuggestion = useService(AcceptSuggestionUseCase);
  const dismissFinding = useService(DismissFindingUseCase);
  const offerUndo = useUndoToast();
  const [isOpen, setIsOpen] = useState(false);

  // An edit shows its new total first, and is reviewed afterwards.
  const parts = useDeferredValue(useEstimateParts());
  const dismissals = useDeferredValue(useProjectRecords('dismissal'));

  const acceptance = useMutation({
    mutationFn: async (key: string) =>
      acceptSuggestion.execute(
        project.id,
        key,
        await loadPricing.execute(project, language),
      ),
  });
  const dismissal = useMutation({
    mutationFn: (key: string) => dismissFinding.execute(project.id, key),
    onSuccess: (_, key) =>
      offerUndo(t('estimate.checks.dismissed'), () =>
        dismissFinding.undo(project.id, key),
      ),
  });

  return {
    findings: useMemo(
      () => findingsIn(parts, dismissals, context),
      [parts, dismissals, context],
    ),
    isOpen,
    toggle: () => setIsOpen(!isOpen),
    accept: acceptance.mutate,
    dismiss: dismissal.mutate,
  };
}
