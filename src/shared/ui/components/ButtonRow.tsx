import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

/** Buttons side by side, which stack when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  const share =
    Children.toArray(children).length > 2 ? 'min-w-[25%]' : 'min-w-[45%]';
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(
        children,
        button =>
          button && (
            <View className={`max-w-full grow ${share}`}>{button}</View>
          ),
      )}
    </View>
  );
}
