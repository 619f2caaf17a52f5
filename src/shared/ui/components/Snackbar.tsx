import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import type { Toast } from '../toasts';
import { Text } from './Text';

export function Snackbar({ message, action }: Toast): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View className="w-full max-w-xl flex-row items-center gap-3 self-center rounded-xl bg-slate-700 px-4">
      <Text role="alert" size="sm" tone="onPrimary" className="flex-1 py-3.5">
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 items-center justify-center active:opacity-60"
        >
          <Text size="sm" weight="bold" tone="onPrimary">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
