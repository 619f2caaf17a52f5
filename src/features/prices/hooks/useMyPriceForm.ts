import type { Formatter, Service, ThreePrices, Unit } from '@aplomb/core';
import { useState } from 'react';
import type { z } from 'zod';
import {
  useCheckedForm,
  useFormatter,
  useService,
  type CheckedForm,
} from '../../../shared/ui';
import { changedFields } from '../../../shared/application/changedFields';
import { SaveMyPriceUseCase } from '../application/SaveMyPriceUseCase';
import {
  readPrices,
  toTypedPrices,
  typedPricesSchema,
  withAllLevels,
  type CheckedPrices,
  type TypedPrices,
} from '../domain/typedPrices';

interface MyPriceForm extends CheckedForm<TypedPrices, CheckedPrices> {
  /** The prices as they would be saved, while they can be read. */
  preview?: ThreePrices;
  save: () => void;
}

function formSchema(
  unit: Unit,
  format: Formatter,
): z.ZodType<CheckedPrices, TypedPrices> {
  return typedPricesSchema(unit, format).check(({ value, issues }) => {
    if (!withAllLevels(value)) {
      issues.push({ code: 'custom', input: undefined, path: ['standard'] });
    }
  });
}

export function useMyPriceForm(
  { code, unit }: Service,
  myPrice: ThreePrices | undefined,
  onSaved: () => void,
): MyPriceForm {
  const format = useFormatter();
  const saveMyPrice = useService(SaveMyPriceUseCase);
  const [opening] = useState(myPrice);
  const [schema] = useState(() => formSchema(unit, format));
  const form = useCheckedForm(
    schema,
    toTypedPrices(opening, 'standard', unit, format),
  );
  const typed = form.watch();
  const preview = schema.safeParse(typed).success
    ? readPrices(typed, opening, unit, format)
    : undefined;

  async function save(): Promise<void> {
    if (preview) {
      const changes = opening ? changedFields(opening, preview) : preview;
      await saveMyPrice.execute(code, { ...(myPrice ?? preview), ...changes });
      onSaved();
    }
  }

  return { ...form, preview, save: form.submitWith(save) };
}
