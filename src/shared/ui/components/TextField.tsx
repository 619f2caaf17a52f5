import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '../theme/theme';
import { LiveText } from './LiveText';
import { LARGEST_TEXT_SCALE, Text } from './Text';

interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasError?: boolean;
}

/** The bordered box of every text input. */
export function InputBox({
  leading,
  trailing,
  hasError = false,
  onBlur,
  ...input
}: InputBoxProps): ReactElement {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const border = isFocused ? 'border-accent' : 'border-border';
  return (
    <View
      className={`flex-row items-center rounded-xl border bg-card ${hasError ? 'border-destructive' : border}`}
    >
      {leading}
      <TextInput
        maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
        placeholderTextColor={palette['muted-foreground']}
        {...input}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={`min-h-12 min-w-0 flex-1 px-3.5 py-3 font-sans text-[16px] text-foreground ${input.className ?? ''}`}
      />
      {trailing}
    </View>
  );
}

export interface TextFieldProps extends Omit<InputBoxProps, 'hasError'> {
  label: string;
  isRequired?: boolean;
  /** A unit, shown inside the box. */
  suffix?: string;
  hint?: string;
  error?: string;
}

export function TextField({
  label,
  isRequired = false,
  suffix,
  hint,
  error,
  trailing,
  ...input
}: TextFieldProps): ReactElement {
  const unit = suffix ? (
    <Text size="sm" tone="muted" className="-ml-2 pr-3">
      {suffix}
    </Text>
  ) : null;
  return (
    <View className="gap-1.5">
      <Text size="sm" weight="medium">
        {label}
        {isRequired && (
          <Text size="sm" tone="destructive">
            {' '}
            *
          </Text>
        )}
      </Text>
      <InputBox
        aria-label={label}
        accessibilityHint={error ?? hint}
        // iOS leaves a field that scrolls under the keyboard, so a long text makes it grow instead.
        scrollEnabled={false}
        {...input}
        hasError={Boolean(error)}
        trailing={trailing ?? unit}
      />
      {error ? (
        <LiveText role="alert" size="sm" tone="destructive">
          {error}
        </LiveText>
      ) : null}
      {hint && !error ? (
        <Text size="xs" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
