import { isPriced, type LineDraft, type Priced, type Unit } from '@aplomb/core';
import { useMemo, useState } from 'react';
import {
  useCheckedForm,
  useFormatter,
  type CheckedForm,
} from '../../../shared/ui';
import {
  lineChanges,
  toTypedLine,
  typedLineSchema,
  withPriceRequired,
  type CheckedLine,
  type TypedLine,
} from '../domain/typedLine';

export interface LineForm extends CheckedForm<TypedLine, CheckedLine> {
  typed: TypedLine;
  /** The line as it would be saved, while its figures can be read. */
  preview?: Priced<LineDraft>;
  chooseUnit: (unit: Unit) => void;
  /** A press handler that checks the form, and hands `save` the fields that changed. */
  saveWith(save: (changes: Partial<LineDraft>) => Promise<void>): () => void;
}

/** An item that is still to be priced may be saved without a price, unless `isPriceRequired`. */
export function useLineForm(
  line: LineDraft,
  isPriceRequired: boolean = isPriced(line),
): LineForm {
  const format = useFormatter();
  const [opening] = useState(line);
  const [unit, setUnit] = useState(line.unit);
  const schema = useMemo(() => {
    const rules = typedLineSchema(unit, format);
    return isPriceRequired ? withPriceRequired(rules) : rules;
  }, [unit, format, isPriceRequired]);
  const form = useCheckedForm(schema, toTypedLine(opening, format));
  const typed = form.watch();

  // The total needs no label, so it shows before one is typed.
  const figures = schema.safeParse({ ...typed, label: '-' }).data;
  const preview = figures && {
    ...opening,
    ...lineChanges(opening, typed, figures, format),
  };

  return {
    ...form,
    typed,
    preview: preview && isPriced(preview) ? preview : undefined,
    chooseUnit: chosen => {
      setUnit(chosen);
      form.setValue('unit', chosen, { shouldDirty: true });
    },
    saveWith: save =>
      form.submitWith(checked =>
        save(lineChanges(opening, form.getValues(), checked, format)),
      ),
  };
}
