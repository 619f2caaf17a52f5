import { isPriced, type LineDraft, type Priced } from '@aplomb/core';
import { useState } from 'react';
import {
  useCheckedForm,
  useFormatter,
  type CheckedForm,
} from '../../../shared/ui';
import {
  lineChanges,
  toTypedLine,
  typedLineSchema,
  type CheckedLine,
  type TypedLine,
} from '../domain/typedLine';

export interface LineForm extends CheckedForm<TypedLine, CheckedLine> {
  typed: TypedLine;
  /** The line as it would be saved, while its figures can be read. */
  preview?: Priced<LineDraft>;
  /** A press handler that checks the form, and hands `save` the fields that changed. */
  saveWith(save: (changes: Partial<LineDraft>) => Promise<void>): () => void;
}

export function useLineForm(line: LineDraft): LineForm {
  const format = useFormatter();
  const [opening] = useState(line);
  const form = useCheckedForm(typedLineSchema, toTypedLine(opening, format));
  const typed = form.watch();

  // The total needs no label, so it shows before one is typed.
  const figures = { ...typed, label: '-' };
  const preview = typedLineSchema.safeParse(figures).success
    ? { ...opening, ...lineChanges(opening, figures, format) }
    : undefined;

  return {
    ...form,
    typed,
    preview: preview && isPriced(preview) ? preview : undefined,
    saveWith: save =>
      form.submitWith(() =>
        save(lineChanges(opening, form.getValues(), format)),
      ),
  };
}
