import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { useScreenFit } from '../hooks/useScreenFit';

/** Fields side by side, in equal columns, or one under the other where they would not fit. */
export function FieldRow({ children }: PropsWithChildren): ReactElement {
  const { isNarrow } = useScreenFit();
  return (
    <View className={`gap-3 ${isNarrow ? '' : 'flex-row'}`}>
      {Children.map(children, field => (
        <View className={isNarrow ? '' : 'flex-1'}>{field}</View>
      ))}
    </View>
  );
}
