import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  CONTENT_COLUMN,
  ErrorNotice,
  Icon,
  Notice,
  Text,
} from '../../../shared/ui';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { SetAsideSheet } from './SetAsideSheet';

/** Shows nothing while the phone and the server are in step. */
export function SyncStatus(): ReactElement {
  const { t } = useTranslation();
  const { waitingCount, setAsideCount, failure, retry } = useSyncStatus();
  const [isReviewing, setIsReviewing] = useState(false);
  const hasNews = waitingCount > 0 || setAsideCount > 0 || Boolean(failure);

  return (
    <>
      {hasNews && (
        <View className={`${CONTENT_COLUMN} gap-2 py-2`}>
          <ErrorNotice error={failure} onRetry={retry} />
          {setAsideCount > 0 && (
            <Notice
              message={t('sync.setAside', { count: setAsideCount })}
              action={{
                label: t('sync.review'),
                onPress: () => setIsReviewing(true),
              }}
            />
          )}
          {waitingCount > 0 && (
            <View className="flex-row items-center justify-center gap-1.5">
              <Icon icon={CloudUpload} tone="muted" size={16} />
              <Text size="xs" tone="muted" className="shrink">
                {t('sync.waiting', { count: waitingCount })}
              </Text>
            </View>
          )}
        </View>
      )}
      {isReviewing && <SetAsideSheet onClose={() => setIsReviewing(false)} />}
    </>
  );
}
