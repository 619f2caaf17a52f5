import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Amount, Text } from './Text';

export interface Choice<Value> {
  value: Value;
  label: string;
  /** A figure under the label. */
  detail?: string;
}

interface Props<Value> {
  /** For screen readers. */
  label: string;
  choices: Choice<Value>[];
  selected: Value | undefined;
  onSelect: (value: Value) => void;
}

export function Segmented<Value extends string>({
  label,
  choices,
  selected,
  onSelect,
}: Props<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-xl bg-muted p-1"
    >
      {choices.map(choice => {
        const isSelected = choice.value === selected;
        const surface = isSelected
          ? 'border-border bg-card'
          : 'border-transparent';
        return (
          <Pressable
            key={choice.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(choice.value)}
            className={`min-h-11 min-w-[30%] max-w-full grow items-center justify-center rounded-lg border p-1 active:opacity-70 ${surface}`}
          >
            <Text
              size={choice.detail ? 'xs' : 'sm'}
              weight="medium"
              tone={isSelected ? 'accent' : 'muted'}
            >
              {choice.label}
            </Text>
            {choice.detail ? <Amount size="sm">{choice.detail}</Amount> : null}
          </Pressable>
        );
      })}
    </View>
  );
}
