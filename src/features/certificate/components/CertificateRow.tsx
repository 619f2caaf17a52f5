import Leaf from 'lucide-react-native/icons/leaf';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IconRow,
  useAppNavigation,
  useOpenProject,
  useProjectRecords,
} from '../../../shared/ui';
import { shownCertificate } from '../domain/certificates';

/** The way into the certificate from the project's screen. */
export function CertificateRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const projectId = useOpenProject().id;
  const certificate = shownCertificate(useProjectRecords('energyCertificate'));
  const detail = certificate
    ? t(`certificate.status.${certificate.status}`, {
        label: certificate.label,
        count: certificate.recommendations.length,
      })
    : t('certificate.invitation');
  return (
    <IconRow
      icon={Leaf}
      title={t('certificate.title')}
      detail={detail}
      onPress={() => navigation.navigate('Certificate', { projectId })}
    />
  );
}
