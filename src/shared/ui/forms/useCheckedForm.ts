import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import type { z } from 'zod';
import { issueMessage } from './issueMessage';

export interface CheckedForm<
  Typed extends FieldValues,
  Checked,
> extends UseFormReturn<Typed, unknown, Checked> {
  /** A press handler that checks the fields and then runs `action`, once however often it is tapped. */
  submitWith(action: (values: Checked) => Promise<unknown>): () => void;
  /** The props that make a field's return key move on to another. */
  leadsTo(name: FieldPath<Typed>): TextInputProps;
  /** Why the last action failed. The fields keep what was typed. */
  submitError: unknown;
  isSubmitting: boolean;
  isDirty: boolean;
}

export function useCheckedForm<Typed extends FieldValues, Checked>(
  schema: z.ZodType<Checked, Typed>,
  defaultValues: NoInfer<DefaultValues<Typed>>,
): CheckedForm<Typed, Checked> {
  const { t } = useTranslation();
  const form = useForm<Typed, unknown, Checked>({
    defaultValues,
    resolver: zodResolver(schema, { error: issue => issueMessage(issue, t) }),
  });
  const [submitError, setSubmitError] = useState<unknown>();
  const submission = useRef<Promise<void>>(undefined);

  function submitWith(
    action: (values: Checked) => Promise<unknown>,
  ): () => void {
    return () => {
      setSubmitError(undefined);
      submission.current ??= form
        .handleSubmit(async values => {
          await action(values);
        })()
        .catch(setSubmitError)
        .finally(() => {
          submission.current = undefined;
        });
    };
  }

  function leadsTo(name: FieldPath<Typed>): TextInputProps {
    return {
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(name),
    };
  }

  const { isSubmitting, isDirty } = form.formState;
  return { ...form, submitWith, leadsTo, submitError, isSubmitting, isDirty };
}
