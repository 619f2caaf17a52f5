import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from '../components/TextField';

interface Props<Typed extends FieldValues, Checked> extends TextFieldProps {
  control: Control<Typed, unknown, Checked>;
  name: FieldPath<Typed>;
  /** Another field, whose error may go once this one changes. */
  alsoChecks?: FieldPath<Typed>;
}

/** A text field bound to a form, with its error beside it. */
export function FormField<Typed extends FieldValues, Checked>({
  control,
  name,
  alsoChecks,
  ...input
}: Props<Typed, Checked>): ReactElement {
  const { field, fieldState } = useController({
    control,
    name,
    rules: { deps: alsoChecks },
  });
  return (
    <TextField
      {...input}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}
