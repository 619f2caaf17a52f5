import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Text } from '../../../../shared/ui';

interface Props extends PropsWithChildren {
  /** The kind of finding, and where it is. */
  caption: string;
  title: string;
  action?: ReactNode;
  onDismiss?: () => void;
}

export function FindingCard({
  caption,
  title,
  action,
  onDismiss,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="mt-2 gap-0.5 px-4 pt-3">
      <Text size="xs" weight="semibold" tone="warning">
        {caption}
      </Text>
      <Text weight="semibold">{title}</Text>
      {children}
      <View className="flex-row flex-wrap justify-end gap-x-6">
        {onDismiss && (
          <Button
            variant="link"
            size="sm"
            label={t('estimate.checks.dismiss')}
            spokenLabel={t('estimate.checks.dismissNamed', { title })}
            onPress={onDismiss}
          />
        )}
        {action}
      </View>
    </Card>
  );
}
