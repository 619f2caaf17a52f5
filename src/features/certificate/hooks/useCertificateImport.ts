import type { EnergyCertificate } from '@aplomb/core';
import {
  useIsMutating,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { PickedFile } from '../../../shared/application/ports/PickedFile';
import {
  cacheKeys,
  SHOWN_INLINE,
  useFormatter,
  useIsConnected,
  useService,
} from '../../../shared/ui';
import { useDocumentChooser } from '../../../shared/ui/files';
import { AnalyseCertificateUseCase } from '../application/AnalyseCertificateUseCase';
import { ImportCertificateUseCase } from '../application/ImportCertificateUseCase';
import { RemoveCertificatesUseCase } from '../application/RemoveCertificatesUseCase';
import { isRead } from '../domain/certificates';

export interface CertificateImport {
  isRunning: boolean;
  isDisabled: boolean;
  /** Why the chosen file was not taken. */
  problem?: string;
  choosePdf: () => void;
  retry: () => void;
  giveUp: () => void;
}

export function useCertificateImport(
  projectId: string,
  certificate?: EnergyCertificate,
): CertificateImport {
  const { language } = useFormatter();
  const queries = useQueryClient();
  const isConnected = useIsConnected();
  const importCertificate = useService(ImportCertificateUseCase);
  const analyseCertificate = useService(AnalyseCertificateUseCase);
  const removeCertificates = useService(RemoveCertificatesUseCase);
  const mutationKey = cacheKeys.certificateReading(projectId);
  const isRunning = useIsMutating({ mutationKey }) > 0;
  const analysis = useMutation({
    mutationKey,
    meta: SHOWN_INLINE,
    mutationFn: () => analyseCertificate.execute(projectId, language),
  });

  function analyse(): void {
    if (queries.isMutating({ mutationKey }) === 0) {
      analysis.mutate();
    }
  }

  const importing = useMutation({
    mutationFn: (file: PickedFile) =>
      importCertificate.execute(projectId, file),
    onSuccess: analyse,
  });
  const removal = useMutation({
    mutationFn: () =>
      removeCertificates.execute(projectId, each => !isRead(each)),
  });
  const documents = useDocumentChooser({
    accept: 'pdf',
    onPicked: ([file]) => importing.mutate(file),
  });

  // Takes up what a restart or a lost connection interrupted.
  const resume = useEffectEvent(() => {
    if (
      certificate?.status === 'uploading' ||
      certificate?.status === 'analysing'
    ) {
      analyse();
    }
  });
  useEffect(() => {
    if (isConnected) {
      resume();
    }
  }, [isConnected]);

  return {
    isRunning,
    isDisabled:
      !isConnected || isRunning || importing.isPending || documents.isChoosing,
    problem: documents.problem,
    choosePdf: documents.choose,
    retry: analyse,
    giveUp: removal.mutate,
  };
}
