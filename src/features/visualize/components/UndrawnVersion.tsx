import { isBeingRendered, type Rendering } from '@aplomb/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  ButtonRow,
  errorMessage,
  LiveText,
  Notice,
  Spinner,
  Text,
  useIsConnected,
} from '../../../shared/ui';
import { StoredPicture, UploadProgress } from '../../../shared/ui/files';
import type { RenderRequests } from '../hooks/useRenderRequests';
import { DeleteVersionButton } from './DeleteVersionButton';
import { PictureFrame } from './PictureFrame';

/** The original photo, while its new version is on its way or after it failed. */
export function UndrawnVersion({
  version,
  requests,
}: {
  version: Rendering;
  requests: RenderRequests;
}): ReactElement {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const isOnItsWay = isBeingRendered(version) || requests.isSending;
  const storedCause = t(`errors.${version.failure}`, {
    defaultValue: t('visualize.notSent'),
  });

  return (
    <>
      <PictureFrame>
        <StoredPicture
          projectId={version.projectId}
          fileKey={version.sourcePhotoKey}
          label={t('visualize.original')}
          className="absolute h-full w-full"
        />
        {isOnItsWay && (
          <View className="flex-1 items-center justify-center gap-1 bg-slate-900/70 p-4">
            <Spinner tone="onPrimary" />
            <LiveText weight="semibold" tone="onPrimary">
              {isBeingRendered(version)
                ? t(`visualize.status.${version.status}`)
                : t('visualize.sending')}
            </LiveText>
            <Text size="sm" tone="onPrimary" className="text-center">
              {t('visualize.freeToLeave')}
            </Text>
          </View>
        )}
      </PictureFrame>
      {isOnItsWay ? (
        <UploadProgress fileKey={version.sourcePhotoKey} />
      ) : (
        <>
          <Notice
            tone="destructive"
            message={
              requests.error ? errorMessage(requests.error, t) : storedCause
            }
          />
          <ButtonRow>
            <DeleteVersionButton version={version} />
            <Button
              label={t('common.retry')}
              isDisabled={!isConnected}
              onPress={() => requests.retry(version)}
            />
          </ButtonRow>
        </>
      )}
    </>
  );
}
