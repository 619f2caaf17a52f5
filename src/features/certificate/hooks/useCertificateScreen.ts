import { LIMITS, type EnergyCertificate } from '@aplomb/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v5 as derivedId } from 'uuid';
import {
  joinDetails,
  useAppNavigation,
  useFormatter,
  useOpenProject,
  useProjectRecords,
} from '../../../shared/ui';
import {
  ownRecommendations,
  shownCertificate,
  type ReadCertificate,
} from '../domain/certificates';
import {
  useCertificateImport,
  type CertificateImport,
} from './useCertificateImport';

interface CertificateViewModel {
  certificate?: EnergyCertificate;
  subtitle: string;
  importing: CertificateImport;
  isCorrecting: boolean;
  setIsCorrecting: (isCorrecting: boolean) => void;
  estimateImprovements: (certificate: ReadCertificate) => void;
}

export function useCertificateScreen(): CertificateViewModel {
  const { t } = useTranslation();
  const format = useFormatter();
  const navigation = useAppNavigation();
  const project = useOpenProject();
  const certificate = shownCertificate(useProjectRecords('energyCertificate'));
  const importing = useCertificateImport(project.id, certificate);
  const [isCorrecting, setIsCorrecting] = useState(false);
  const pageCount = certificate?.pages
    ? t('certificate.pages', { count: certificate.pages })
    : undefined;

  function estimateImprovements(read: ReadCertificate): void {
    const surface = format.surface(read.surfaceM2 ?? project.surfaceM2);
    const works = ownRecommendations(read);
    const lines = [
      t(surface ? 'certificate.seed.homeOfSize' : 'certificate.seed.home', {
        label: read.label,
        surface,
      }),
      t(
        works.length > 0
          ? 'certificate.seed.works'
          : 'certificate.seed.noWorks',
      ),
      ...works.map(work => `- ${work}`),
    ];
    const text = lines.join('\n').slice(0, LIMITS.chatMessageCharacters);
    navigation.navigate('Assistant', {
      projectId: project.id,
      seed: { id: derivedId(text, read.id), text, source: 'certificate' },
    });
  }

  return {
    certificate,
    subtitle: joinDetails(certificate?.fileName ?? project.name, pageCount),
    importing,
    isCorrecting,
    setIsCorrecting,
    estimateImprovements,
  };
}
