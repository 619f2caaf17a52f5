import type { WorkPackage } from '@aplomb/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ErrorNotice,
  LiveText,
  Text,
  useIsConnected,
} from '../../../../shared/ui';
import { withStatus } from '../../domain/progress';
import type { Writing } from '../../hooks/useWriting';

export function ProgressHeader({
  packages,
  writing,
}: {
  packages: WorkPackage[];
  writing: Writing;
}): ReactElement {
  const { t } = useTranslation();
  const isPaused =
    !useIsConnected() && withStatus(packages, 'waiting').length > 0;
  const count = withStatus(packages, 'written').length;
  const total = packages.length;
  return (
    <View className="mb-3 gap-2">
      <LiveText size="sm" weight="medium">
        {t('plans.descriptions.progress', { count, total })}
      </LiveText>
      <View className="h-1.5 overflow-hidden rounded-full bg-border">
        <View
          className="h-full bg-primary"
          style={{ width: `${(count / total) * 100}%` }}
        />
      </View>
      {isPaused && (
        <Text size="sm" tone="muted">
          {t('plans.descriptions.paused')}
        </Text>
      )}
      <ErrorNotice error={writing.error} onRetry={writing.resume} />
    </View>
  );
}
