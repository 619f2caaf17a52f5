import { parseRichText, type RichBlock } from '@aplomb/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../../shared/ui';

function Block({
  kind,
  spans,
  isFirst,
}: RichBlock & { isFirst: boolean }): ReactElement {
  if (kind === 'heading') {
    return (
      <Text role="heading" weight="semibold" className={isFirst ? '' : 'mt-2'}>
        {spans.map(span => span.text).join('')}
      </Text>
    );
  }
  return (
    <View className="flex-row gap-2">
      {kind === 'bullet' && (
        <Text aria-hidden size="sm">
          •
        </Text>
      )}
      <Text size="sm" className="flex-1">
        {spans.map(({ text, isBold }, index) => (
          <Text key={index} size="sm" weight={isBold ? 'semibold' : 'regular'}>
            {text}
          </Text>
        ))}
      </Text>
    </View>
  );
}

export function RichText({ markdown }: { markdown: string }): ReactElement {
  return (
    <View className="gap-1.5">
      {parseRichText(markdown).map((block, index) => (
        <Block key={index} {...block} isFirst={index === 0} />
      ))}
    </View>
  );
}
