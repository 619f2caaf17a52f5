import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, joinDetails, Text, useFormatter } from '../../../../shared/ui';
import type { PlacedLine } from '../../domain/findings';
import { FindingCard } from './FindingCard';

export function UnpricedCard({
  line,
  zoneName,
  onPrice,
}: PlacedLine & { onPrice: () => void }): ReactElement {
  const { t } = useTranslation();
  const quantity = useFormatter().quantity(line.quantity, line.unit);
  return (
    <FindingCard
      caption={joinDetails(t('estimate.checks.unpriced'), zoneName)}
      title={line.label}
      action={
        <Button
          variant="link"
          size="sm"
          label={t('estimate.checks.price')}
          spokenLabel={t('estimate.checks.priceNamed', { title: line.label })}
          onPress={onPrice}
        />
      }
    >
      <Text size="sm" tone="muted">
        {t('estimate.checks.notCounted', { quantity })}
      </Text>
    </FindingCard>
  );
}
