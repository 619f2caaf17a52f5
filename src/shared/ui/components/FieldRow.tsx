import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

/** Fields side by side, in equal columns. */
export function FieldRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="flex-row gap-3">
      {Children.map(children, field => (
        <View className="flex-1">{field}</View>
      ))}
    </View>
  );
}
