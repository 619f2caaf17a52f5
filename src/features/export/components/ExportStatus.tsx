import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasErrorCode } from '../../../shared/application/AppError';
import { ErrorNotice, Notice, Text } from '../../../shared/ui';
import { EXPORT_STEPS } from '../application/ShareExportUseCase';
import type { Exporter } from '../hooks/useExporter';

/** How far an export has got, or why it failed. */
export function ExportStatus({
  exporter,
}: {
  exporter: Exporter;
}): ReactElement {
  const { t } = useTranslation();
  const { running, error, retry } = exporter;
  if (hasErrorCode(error, 'limit_reached')) {
    return <Notice message={t('export.tooLongForPdf')} />;
  }
  if (!running) {
    return <ErrorNotice error={error} onRetry={retry} />;
  }
  const stepNumber = EXPORT_STEPS.indexOf(running.step) + 1;
  const label = t(`export.steps.${running.step}`);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-live="polite"
      aria-valuemin={0}
      aria-valuemax={EXPORT_STEPS.length}
      aria-valuenow={stepNumber}
      className="gap-2 py-1"
    >
      <Text size="sm" weight="medium" tone="accent">
        {label}
      </Text>
      <View className="flex-row gap-1">
        {EXPORT_STEPS.map((step, index) => (
          <View
            key={step}
            className={`h-1.5 flex-1 rounded-full ${index < stepNumber ? 'bg-accent' : 'bg-border'}`}
          />
        ))}
      </View>
    </View>
  );
}
