import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../routes';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { CONTENT_COLUMN } from './Screen';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  action?: ReactNode;
}

export function TabHeader({
  icon,
  title,
  action,
}: HeaderProps & { icon: LucideIcon }): ReactElement {
  return (
    <View
      className={`${CONTENT_COLUMN} min-h-[72px] flex-row items-center gap-3 py-3`}
    >
      <Icon icon={icon} tone="accent" size={26} />
      <Text role="heading" size="2xl" weight="bold" className="flex-1">
        {title}
      </Text>
      {action}
    </View>
  );
}

export function BackHeader({
  title,
  subtitle,
  action,
}: HeaderProps & { subtitle?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View className="flex-row items-center py-2 pl-1.5 pr-4">
      <IconButton
        icon={ChevronLeft}
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      <View className="flex-1 pr-2">
        <Text role="heading" size="lg" weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text size="xs" tone="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {action}
    </View>
  );
}
