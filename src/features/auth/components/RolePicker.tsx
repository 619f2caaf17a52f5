import { USER_ROLES, type UserRole } from '@aplomb/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Segmented, Text } from '../../../shared/ui';

interface Props {
  selected: UserRole | undefined;
  onSelect: (role: UserRole) => void;
}

export function RolePicker({ selected, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const roles = USER_ROLES.map(value => ({
    value,
    label: t(`auth.roles.${value}`),
  }));
  return (
    <View className="gap-1.5">
      <Text size="sm" weight="medium">
        {t('auth.role')}
      </Text>
      <Segmented
        label={t('auth.role')}
        choices={roles}
        selected={selected}
        onSelect={onSelect}
      />
      <Text size="xs" tone="muted">
        {t('auth.roleHint')}
      </Text>
    </View>
  );
}
