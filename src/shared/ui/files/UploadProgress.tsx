import { useMutation } from '@tanstack/react-query';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasErrorCode } from '../../application/AppError';
import { USER_FILES } from '../../application/tokens';
import { ErrorNotice, Notice } from '../components/Notice';
import { Amount, Text } from '../components/Text';
import { SHOWN_INLINE } from '../errorMessage';
import { useService } from '../hooks/useService';
import { useUploadState } from './useUploadState';

interface Props {
  fileKey: string;
  /** In place of only sending the file again, where a next step follows the upload. */
  onRetry?: () => void;
}

/** A bar while the file is being sent, the cause and Retry if that failed, and nothing afterwards. */
export function UploadProgress({
  fileKey,
  onRetry,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const files = useService(USER_FILES);
  const upload = useUploadState(fileKey);
  const resend = useMutation({
    mutationFn: () => files.ensureUploaded(fileKey),
    meta: SHOWN_INLINE,
  });

  if (!upload) {
    return null;
  }
  if (hasErrorCode(upload.error, 'offline')) {
    return (
      <Notice tone="muted" icon={CloudUpload} message={t('files.waiting')} />
    );
  }
  if (upload.error) {
    return (
      <ErrorNotice error={upload.error} onRetry={onRetry ?? resend.mutate} />
    );
  }
  const percent = Math.round(upload.progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('files.uploading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-1.5"
    >
      <View className="flex-row justify-between">
        <Text size="sm" tone="muted">
          {t('files.uploading')}
        </Text>
        <Amount size="sm" tone="muted">
          {t('files.percent', { percent })}
        </Amount>
      </View>
      <View className="h-1.5 overflow-hidden rounded-full bg-border">
        <View className="h-full bg-primary" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
