import type { ChatMessage } from '@aplomb/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../shared/ui';

export function Bubble({
  from,
  text,
}: {
  from: ChatMessage['role'];
  text: string;
}): ReactElement {
  const isMine = from === 'user';
  return (
    <View
      className={`max-w-[88%] rounded-2xl px-3.5 py-2.5 ${isMine ? 'self-end rounded-br-md bg-primary' : 'self-start rounded-bl-md bg-muted'}`}
    >
      <Text selectable tone={isMine ? 'onPrimary' : 'default'}>
        {text}
      </Text>
    </View>
  );
}
