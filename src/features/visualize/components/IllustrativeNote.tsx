import { ILLUSTRATIVE } from '@aplomb/core';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text, useFormatter, useScreenFit } from '../../../shared/ui';

export function IllustrativeNote(): ReactElement {
  const { language } = useFormatter();
  const { isShort } = useScreenFit();
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={Info} tone="muted" size={16} />
      <Text size={isShort ? 'xs' : 'sm'} tone="muted" className="flex-1">
        {ILLUSTRATIVE[language]}
      </Text>
    </View>
  );
}
