import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount, Card, Text, useFormatter } from '../../../shared/ui';
import type { ReadCertificate } from '../domain/certificates';
import { EnergyScale } from './EnergyScale';

function FigureTile({
  name,
  figure,
}: {
  name: string;
  figure?: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      className="grow items-center justify-center rounded-xl bg-muted p-2"
    >
      {figure ? (
        <Amount size="lg" weight="bold">
          {figure}
        </Amount>
      ) : (
        <Text size="sm" tone="warning" className="py-1">
          {t('certificate.notRead')}
        </Text>
      )}
      <Text size="xs" tone="muted">
        {name}
      </Text>
    </View>
  );
}

export function RatingCard({
  certificate,
}: {
  certificate: ReadCertificate;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const { label, ghgClass, kwhPerM2Year, surfaceM2, summary } = certificate;
  return (
    <Card className="gap-3 p-4">
      <EnergyScale label={label} />
      <View className="flex-row flex-wrap gap-2">
        <FigureTile
          name={t('certificate.energyUse')}
          figure={
            kwhPerM2Year === undefined ? undefined : format.number(kwhPerM2Year)
          }
        />
        <FigureTile name={t('certificate.ghgClass')} figure={ghgClass} />
      </View>
      <Text size="sm">{summary}</Text>
      <Text size="sm" tone="muted">
        {t('certificate.surfaceIs', {
          surface: format.surface(surfaceM2) ?? t('certificate.notRead'),
        })}
      </Text>
    </Card>
  );
}
