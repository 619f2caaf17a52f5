import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import type { Choice } from './Segmented';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props<Value> {
  title: string;
  choices: Choice<Value>[];
  selected?: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A list to pick one from, which closes on the choice. */
export function ChoiceSheet<Value extends string>({
  title,
  choices,
  selected,
  onSelect,
  onClose,
}: Props<Value>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup">
        {choices.map(({ value, label }) => (
          <Pressable
            key={value}
            role="radio"
            aria-checked={value === selected}
            onPress={() => {
              onClose();
              onSelect(value);
            }}
            className="min-h-12 flex-row items-center gap-3 border-t border-border py-2 active:opacity-60"
          >
            <Text
              tone={value === selected ? 'accent' : 'default'}
              className="flex-1"
            >
              {label}
            </Text>
            {value === selected && <Icon icon={Check} tone="accent" />}
          </Pressable>
        ))}
      </View>
    </Sheet>
  );
}
