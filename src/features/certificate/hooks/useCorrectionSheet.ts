import {
  certificateReadingSchema,
  energyClassSchema,
  HEAT_LOSS_ELEMENTS,
  heatLossSchema,
  type EnergyClass,
  type Formatter,
  type HeatLossElement,
} from '@aplomb/core';
import { useState } from 'react';
import { z } from 'zod';
import { changedFields } from '../../../shared/application/changedFields';
import {
  numberField,
  useCheckedForm,
  useFormatter,
  useService,
  type CheckedForm,
} from '../../../shared/ui';
import { CorrectCertificateUseCase } from '../application/CorrectCertificateUseCase';
import type { Figures, ReadCertificate } from '../domain/certificates';

interface TypedFigures {
  label: EnergyClass;
  ghgClass: EnergyClass | 'unknown';
  kwhPerM2Year: string;
  surfaceM2: string;
  heatLoss: Partial<Record<HeatLossElement, string>>;
}

function figuresSchema(format: Formatter): z.ZodType<Figures, TypedFigures> {
  const { kwhPerM2Year, surfaceM2 } = certificateReadingSchema.shape;
  return z.object({
    label: energyClassSchema,
    ghgClass: energyClassSchema.or(
      z.literal('unknown').transform(() => undefined),
    ),
    kwhPerM2Year: numberField(kwhPerM2Year, 'kWh'),
    surfaceM2: numberField(surfaceM2, format.unit('m2')).transform(
      shown => shown && format.convert.storedQuantity(shown, 'm2'),
    ),
    heatLoss: z
      .partialRecord(
        heatLossSchema.shape.element,
        numberField(heatLossSchema.shape.percent.optional(), '%'),
      )
      .transform(percents =>
        HEAT_LOSS_ELEMENTS.flatMap(element => {
          const percent = percents[element];
          return percent === undefined ? [] : [{ element, percent }];
        }).sort((a, b) => b.percent - a.percent),
      ),
  });
}

function toTyped(
  { label, ghgClass, kwhPerM2Year, surfaceM2, heatLoss }: Figures,
  format: Formatter,
): TypedFigures {
  const percents = new Map(
    heatLoss.map(({ element, percent }) => [element, percent]),
  );
  return {
    label,
    ghgClass: ghgClass ?? 'unknown',
    kwhPerM2Year: format.forInput(kwhPerM2Year),
    surfaceM2: format.forInput(
      surfaceM2 && format.convert.shownQuantity(surfaceM2, 'm2'),
    ),
    heatLoss: Object.fromEntries(
      HEAT_LOSS_ELEMENTS.map(element => [
        element,
        format.forInput(percents.get(element)),
      ]),
    ),
  };
}

export function useCorrectionSheet(
  certificate: ReadCertificate,
  close: () => void,
): { form: CheckedForm<TypedFigures, Figures>; save: () => void } {
  const format = useFormatter();
  const correctCertificate = useService(CorrectCertificateUseCase);
  const [schema] = useState(() => figuresSchema(format));
  const [opening] = useState(() => toTyped(certificate, format));
  const form = useCheckedForm(schema, opening);
  return {
    form,
    save: form.submitWith(async figures => {
      await correctCertificate.execute(
        certificate,
        changedFields(schema.parse(opening), figures),
        format.language,
      );
      close();
    }),
  };
}
