import type { PlanFile } from '@aplomb/core';
import type { TFunction } from 'i18next';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  IconButton,
  joinDetails,
  Notice,
  Text,
} from '../../../../shared/ui';
import { FileThumbnail, UploadProgress } from '../../../../shared/ui/files';
import { failureMessage } from '../failureMessage';

interface Props {
  file: PlanFile;
  isReading: boolean;
  onRemove: () => void;
}

function readingOf({ pages, roomCount }: PlanFile, t: TFunction): string {
  return pages && roomCount !== undefined
    ? joinDetails(
        t('plans.count.pages', { count: pages }),
        t('plans.files.roomsRead', { count: roomCount }),
      )
    : t('plans.files.unread');
}

export function PlanFileCard({
  file,
  isReading,
  onRemove,
}: Props): ReactElement {
  const { t } = useTranslation();
  const {
    projectId,
    fileKey,
    mimeType,
    fileName: name = t('plans.files.unnamed'),
    failure,
    unreadPages,
  } = file;
  return (
    <Card className="gap-3 p-3">
      <View className="flex-row items-center gap-3">
        <FileThumbnail
          projectId={projectId}
          fileKey={fileKey}
          mimeType={mimeType}
          className="h-16 w-16"
        />
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={2}>
            {name}
          </Text>
          <Text size="sm" tone="muted">
            {isReading ? t('plans.files.analysing') : readingOf(file, t)}
          </Text>
        </View>
        <IconButton
          icon={Trash}
          tone="muted"
          label={t('plans.files.remove', { name })}
          isDisabled={isReading}
          onPress={onRemove}
        />
      </View>
      <UploadProgress fileKey={fileKey} />
      {failure ? (
        <Notice tone="destructive" message={failureMessage(failure, t)} />
      ) : null}
      {unreadPages ? (
        <Notice
          message={t('plans.files.unreadPages', { count: unreadPages })}
        />
      ) : null}
    </Card>
  );
}
