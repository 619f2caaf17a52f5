import { useMutation } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasErrorCode } from '../../application/AppError';
import { USER_FILES } from '../../application/tokens';
import { Notice } from '../components/Notice';
import { Amount, Text } from '../components/Text';
import { errorMessage, SHOWN_INLINE } from '../errorMessage';
import { useFormatter } from '../hooks/useFormatter';
import { useService } from '../hooks/useService';
import { joinDetails } from '../joinDetails';
import { useUploadState } from './useUploadState';

interface Props {
  fileKey: string;
  /** Names the file, where what is around does not. */
  subject?: string;
  /** In place of only sending the file again, where a next step follows the upload. */
  onRetry?: () => void;
}

/** A bar while the file is being sent, the cause and Retry if that failed, and nothing afterwards. */
export function UploadProgress({
  fileKey,
  subject,
  onRetry,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormatter();
  const files = useService(USER_FILES);
  const upload = useUploadState(fileKey);
  const resend = useMutation({
    mutationFn: () => files.ensureUploaded(fileKey),
    meta: SHOWN_INLINE,
  });
  const about = (text: string): string => joinDetails(subject, text);

  if (!upload) {
    return null;
  }
  if (hasErrorCode(upload.error, 'offline')) {
    return (
      <Notice
        tone="muted"
        icon={CloudUpload}
        message={about(t('files.waiting'))}
      />
    );
  }
  if (upload.error) {
    return (
      <Notice
        tone="destructive"
        icon={CloudAlert}
        message={about(errorMessage(upload.error, t))}
        action={{ label: t('common.retry'), onPress: onRetry ?? resend.mutate }}
      />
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
        <Text size="sm" tone="muted" className="shrink">
          {about(t('files.uploading'))}
        </Text>
        <Amount size="sm" tone="muted">
          {format.percent(percent / 100)}
        </Amount>
      </View>
      <View className="h-1.5 overflow-hidden rounded-full bg-border">
        <View className="h-full bg-primary" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
