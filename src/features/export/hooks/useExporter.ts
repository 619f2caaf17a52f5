import type { ExportRequest } from '@aplomb/core';
import { useMutation } from '@tanstack/react-query';
import { formatISO } from 'date-fns/formatISO';
import { useEffect, useRef, useState } from 'react';
import {
  SHOWN_INLINE,
  useFormatter,
  useIsConnected,
  useOpenProject,
  useService,
} from '../../../shared/ui';
import {
  ShareExportUseCase,
  type ExportStep,
} from '../application/ShareExportUseCase';

type ExportChoice = Pick<ExportRequest, 'document' | 'format' | 'trades'>;

export interface Exporter {
  start: (choice: ExportChoice) => void;
  /** The export that is under way, if one is. */
  running?: ExportChoice & { step: ExportStep };
  isConnected: boolean;
  error: unknown;
  retry: () => void;
}

/** Exports the open project in the user's language and units, one file at a time. */
export function useExporter(onShared?: () => void): Exporter {
  const project = useOpenProject();
  const { language, unitSystem } = useFormatter();
  const shareExport = useService(ShareExportUseCase);
  const isConnected = useIsConnected();
  const [step, setStep] = useState<ExportStep>('sending');
  // A ref, since a double tap comes before the next render.
  const current = useRef<AbortController>(undefined);
  useEffect(() => () => current.current?.abort(), []);

  const { mutate, variables, isPending, error } = useMutation({
    meta: SHOWN_INLINE,
    mutationFn: ({
      choice,
      signal,
    }: {
      choice: ExportChoice;
      signal: AbortSignal;
    }) => {
      const date = formatISO(new Date(), { representation: 'date' });
      return shareExport.execute(
        { ...choice, projectId: project.id, language, unitSystem, date },
        { onStep: setStep, signal },
      );
    },
    onSettled: () => {
      current.current = undefined;
    },
  });

  function start(choice: ExportChoice): void {
    if (!current.current) {
      current.current = new AbortController();
      mutate(
        { choice, signal: current.current.signal },
        { onSuccess: () => onShared?.() },
      );
    }
  }

  return {
    start,
    running: isPending ? { ...variables.choice, step } : undefined,
    isConnected,
    error,
    retry: () => variables && start(variables.choice),
  };
}
