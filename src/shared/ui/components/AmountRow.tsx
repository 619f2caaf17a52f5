import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** A name with its amount at the right. An amount that would squeeze the name goes under it. */
export function AmountRow({
  amount,
  children,
}: PropsWithChildren<{ amount: ReactNode }>): ReactElement {
  return (
    <View className="flex-row flex-wrap justify-end gap-x-3">
      <View className="w-1/2 grow">{children}</View>
      {amount}
    </View>
  );
}
