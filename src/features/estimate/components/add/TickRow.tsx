import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../../shared/ui';

interface Props extends PropsWithChildren {
  isTicked: boolean;
  onPress: () => void;
}

export function TickRow({ isTicked, onPress, children }: Props): ReactElement {
  const box = isTicked
    ? 'border-primary bg-primary'
    : 'border-muted-foreground';
  return (
    <Pressable
      role="checkbox"
      aria-checked={isTicked}
      onPress={() => onPress()}
      className="min-h-11 flex-row gap-3 py-2.5 active:opacity-70"
    >
      <View
        className={`h-6 w-6 items-center justify-center rounded-md border ${box}`}
      >
        {isTicked && <Icon icon={Check} tone="onPrimary" size={16} />}
      </View>
      <View className="flex-1">{children}</View>
    </Pressable>
  );
}
