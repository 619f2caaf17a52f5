import FileUp from 'lucide-react-native/icons/file-up';
import Leaf from 'lucide-react-native/icons/leaf';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHeader,
  Button,
  EmptyState,
  IconButton,
  Notice,
  Screen,
  ScreenScroll,
} from '../../../shared/ui';
import { CorrectionSheet } from '../components/CorrectionSheet';
import { HeatLossCard } from '../components/HeatLossCard';
import { RatingCard } from '../components/RatingCard';
import { RecommendationsCard } from '../components/RecommendationsCard';
import { UnreadCertificate } from '../components/UnreadCertificate';
import { isRead } from '../domain/certificates';
import { useCertificateScreen } from '../hooks/useCertificateScreen';

export function CertificateScreen(): ReactElement {
  const { t } = useTranslation();
  const {
    certificate,
    subtitle,
    importing,
    isCorrecting,
    setIsCorrecting,
    estimateImprovements,
  } = useCertificateScreen();
  const read = certificate && isRead(certificate) ? certificate : undefined;
  const correctButton = read && (
    <IconButton
      icon={Pencil}
      label={t('certificate.correct')}
      onPress={() => setIsCorrecting(true)}
    />
  );

  return (
    <Screen
      header={
        <BackHeader
          title={t('certificate.title')}
          subtitle={subtitle}
          action={correctButton}
        />
      }
      footer={
        read && (
          <Button
            label={t('certificate.estimate')}
            onPress={() => estimateImprovements(read)}
          />
        )
      }
    >
      <ScreenScroll>
        {!certificate && (
          <EmptyState
            icon={Leaf}
            title={t('certificate.empty.title')}
            message={t('certificate.empty.message')}
          >
            <Button
              icon={FileUp}
              label={t('certificate.empty.action')}
              isDisabled={importing.isDisabled}
              onPress={importing.choosePdf}
            />
          </EmptyState>
        )}
        {certificate && !read && (
          <UnreadCertificate certificate={certificate} importing={importing} />
        )}
        {read && (
          <>
            <RatingCard certificate={read} />
            <HeatLossCard heatLoss={read.heatLoss} />
            <RecommendationsCard certificate={read} />
            <Button
              variant="link"
              label={t('certificate.chooseAnother')}
              isDisabled={importing.isDisabled}
              onPress={importing.choosePdf}
            />
          </>
        )}
        {importing.problem ? (
          <Notice tone="destructive" message={importing.problem} />
        ) : null}
      </ScreenScroll>
      {read && isCorrecting && (
        <CorrectionSheet
          certificate={read}
          onClose={() => setIsCorrecting(false)}
        />
      )}
    </Screen>
  );
}
