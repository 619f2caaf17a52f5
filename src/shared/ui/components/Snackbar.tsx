import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { Toast } from '../toasts';
import { LiveText } from './LiveText';
import { Text } from './Text';

export function Snackbar({ message, action }: Toast): ReactElement {
  return (
    <View className="w-full max-w-xl flex-row items-center gap-3 self-center rounded-xl bg-foreground px-4">
      <LiveText role="alert" size="sm" tone="inverse" className="flex-1 py-3.5">
        {message}
      </LiveText>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 items-center justify-center active:opacity-60"
        >
          <Text size="sm" weight="bold" tone="inverse">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
