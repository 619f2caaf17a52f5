import { PDF_MIME_TYPE, type EnergyCertificate } from '@aplomb/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, LiveText, Spinner, Text } from '../../../shared/ui';
import { FileThumbnail, UploadProgress } from '../../../shared/ui/files';
import type { CertificateImport } from '../hooks/useCertificateImport';

interface Props {
  certificate: EnergyCertificate;
  importing: CertificateImport;
}

function Progress({
  certificate: { status, fileKey, failure },
  importing,
}: Props): ReactElement {
  const { t } = useTranslation();
  if (status === 'uploading') {
    return <UploadProgress fileKey={fileKey} onRetry={importing.retry} />;
  }
  if (status === 'analysing') {
    return (
      <View className="items-center gap-2">
        <Spinner />
        <LiveText role="heading" size="lg" weight="bold">
          {t('certificate.status.analysing')}
        </LiveText>
        <Text tone="muted" className="text-center">
          {t(
            importing.isRunning ? 'certificate.patience' : 'certificate.paused',
          )}
        </Text>
      </View>
    );
  }
  return (
    <>
      <LiveText role="alert" size="lg" weight="bold" className="text-center">
        {t('certificate.status.failed')}
      </LiveText>
      <Text tone="muted" className="mb-3 text-center">
        {t(`errors.${failure}`, { defaultValue: t('errors.unexpected') })}
      </Text>
      <Button
        label={t('common.retry')}
        isDisabled={importing.isDisabled}
        onPress={importing.retry}
      />
    </>
  );
}

/** A certificate on its way to being read, or one that could not be. */
export function UnreadCertificate({
  certificate,
  importing,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="w-full max-w-md grow justify-center gap-3 self-center py-6">
      <FileThumbnail
        projectId={certificate.projectId}
        fileKey={certificate.fileKey}
        mimeType={PDF_MIME_TYPE}
        label={certificate.fileName}
        className="mb-3 h-56 w-40 self-center"
      />
      <Progress certificate={certificate} importing={importing} />
      {!importing.isRunning && (
        <>
          <Button
            variant="secondary"
            label={t('certificate.chooseAnother')}
            isDisabled={importing.isDisabled}
            onPress={importing.choosePdf}
          />
          <Button
            variant="link"
            label={t('certificate.giveUp')}
            onPress={importing.giveUp}
          />
        </>
      )}
    </View>
  );
}
