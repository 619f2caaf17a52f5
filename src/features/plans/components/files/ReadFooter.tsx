import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, useIsConnected } from '../../../../shared/ui';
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
      <ErrorNotice
        error={form.submitError}
        onRetry={isConnected ? read : undefined}
      />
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
