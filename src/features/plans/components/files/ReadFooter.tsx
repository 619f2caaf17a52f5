import { MOST_PLAN_ROOMS } from '@aplomb/core';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../../shared/application/AppError';
import {
  Button,
  ErrorNotice,
  Notice,
  useIsConnected,
} from '../../../../shared/ui';
import type { PlanReadingViewModel } from '../../hooks/usePlanReading';

export function ReadFooter({
  reading,
}: {
  reading: PlanReadingViewModel;
}): ReactElement {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const { form, read, isReading } = reading;
  return (
    <>
      {hasErrorCode(form.submitError, 'limit_reached') ? (
        <Notice
          tone="destructive"
          message={t('plans.files.tooManyRooms', { limit: MOST_PLAN_ROOMS })}
        />
      ) : (
        <ErrorNotice
          error={form.submitError}
          onRetry={isConnected ? read : undefined}
        />
      )}
      <Button
        icon={ScanText}
        label={t(isReading ? 'plans.files.reading' : 'plans.files.read')}
        isDisabled={!isConnected}
        isBusy={isReading}
        onPress={read}
      />
    </>
  );
}
