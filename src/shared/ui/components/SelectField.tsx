import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { ChoiceSheet } from './ChoiceSheet';
import { Icon } from './Icon';
import type { Choice } from './Segmented';
import { Text } from './Text';

interface Props<Value> {
  label: string;
  choices: Choice<Value>[];
  selected: Value;
  onSelect: (value: Value) => void;
}

export function SelectField<Value extends string>({
  label,
  choices,
  selected,
  onSelect,
}: Props<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel =
    choices.find(choice => choice.value === selected)?.label ?? '';
  return (
    <View>
      <Text size="sm" weight="medium" className="mb-1.5">
        {label}
      </Text>
      <Pressable
        role="button"
        aria-label={`${label}, ${selectedLabel}`}
        onPress={() => setIsOpen(true)}
        className="flex-row items-center gap-1 rounded-xl border border-border bg-card py-3 pl-3.5 pr-2.5 active:opacity-70"
      >
        <Text numberOfLines={1} className="flex-1">
          {selectedLabel}
        </Text>
        <Icon icon={ChevronDown} tone="muted" size={18} />
      </Pressable>
      {isOpen && (
        <ChoiceSheet
          title={label}
          choices={choices}
          selected={selected}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
