import type { LineItem } from '@aplomb/core';
import { useCallback, useEffect, useRef, useState } from 'react';
import {
  useAppNavigation,
  useOpenProject,
  useProjectRecords,
} from '../../../shared/ui';
import {
  awaitingApproval,
  openingStep,
  withStatus,
  type Step,
} from '../domain/progress';
import { usePlanReading, type PlanReadingViewModel } from './usePlanReading';
import { usePlansSummary } from './usePlansSummary';
import { useTree } from './useTree';
import { useWriting, type Writing } from './useWriting';

export interface PlansViewModel {
  subtitle: string;
  step: Step;
  showStep: (step: Step) => void;
  reading: PlanReadingViewModel;
  writing: Writing;
  items: LineItem[];
  hasFiles: boolean;
  isAwaitingApproval: boolean;
  approve: () => void;
  openPackage: (packageId: string) => void;
}

export function usePlansScreen(): PlansViewModel {
  const navigation = useAppNavigation();
  const { id: projectId, name } = useOpenProject();
  const { packages } = useTree();
  const [step, showStep] = useState(() => openingStep(packages));
  const writing = useWriting();
  const justApproved = useRef<string[]>([]);
  const unapproved = awaitingApproval(packages);

  const openPackage = useCallback(
    (packageId: string) =>
      navigation.navigate('PackageDescription', { projectId, packageId }),
    [navigation, projectId],
  );

  // Once all that was approved is written, the first description opens, unless the user has moved on.
  useEffect(() => {
    const awaited = packages.filter(({ id }) =>
      justApproved.current.includes(id),
    );
    const [first] = awaited;
    if (first && withStatus(awaited, 'written').length === awaited.length) {
      justApproved.current = [];
      if (step === 'descriptions' && navigation.isFocused()) {
        openPackage(first.id);
      }
    }
  }, [packages, step, navigation, openPackage]);

  function approve(): void {
    justApproved.current = unapproved.map(({ id }) => id);
    writing.request(unapproved);
    showStep('descriptions');
  }

  return {
    subtitle: usePlansSummary() || name,
    step,
    showStep,
    reading: usePlanReading(() => showStep('structure')),
    writing,
    items: useProjectRecords('lineItem'),
    hasFiles: useProjectRecords('planFile').length > 0,
    isAwaitingApproval: unapproved.length > 0,
    approve,
    openPackage,
  };
}
