import type { EnergyCertificate, WorksPack } from '@aplomb/core';
import Building from 'lucide-react-native/icons/building';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Caption, Card, Icon, Text } from '../../../shared/ui';

function Pack({ priority, cost, works }: WorksPack): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      {priority && (
        <Text size="sm" weight="semibold">
          {t(`certificate.priorities.${priority}`)}
        </Text>
      )}
      {works.map(({ title, isForCoOwnership }, index) => (
        <View key={index} className="flex-row gap-2">
          <Icon
            icon={isForCoOwnership ? Building : CircleCheck}
            tone={isForCoOwnership ? 'muted' : 'accent'}
            size={18}
          />
          <View className="flex-1">
            <Text size="sm">{title}</Text>
            {isForCoOwnership && (
              <Text size="xs" tone="muted">
                {t('certificate.coOwnership')}
              </Text>
            )}
          </View>
        </View>
      ))}
      {cost && (
        <Text size="sm" tone="muted">
          {t('certificate.cost', {
            ...cost,
            minimumFractionDigits: 0,
            maximumFractionDigits: 0,
          })}
        </Text>
      )}
    </View>
  );
}

export function RecommendationsCard({
  certificate: { packs, recommendations },
}: {
  certificate: EnergyCertificate;
}): ReactElement {
  const { t } = useTranslation();
  const shownPacks =
    packs.length > 0
      ? packs
      : [
          {
            works: recommendations.map(title => ({
              title,
              isForCoOwnership: false,
            })),
          },
        ];
  return (
    <Card className="gap-3 p-4">
      <Caption>{t('certificate.recommended')}</Caption>
      {recommendations.length === 0 ? (
        <Text size="sm" tone="muted">
          {t('certificate.noRecommendations')}
        </Text>
      ) : (
        shownPacks.map((pack, index) => <Pack key={index} {...pack} />)
      )}
    </Card>
  );
}
