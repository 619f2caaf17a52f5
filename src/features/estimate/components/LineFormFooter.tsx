import { lineTotal } from '@aplomb/core';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow, ErrorNotice, useFormatter } from '../../../shared/ui';
import type { LineForm } from '../hooks/useLineForm';
import { TotalRow } from './TotalsTable';

/** The live total of a line's form, above its buttons. */
export function LineFormFooter({
  form,
  children,
}: PropsWithChildren<{ form: LineForm }>): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  return (
    <>
      <ErrorNotice error={form.submitError} />
      <TotalRow
        isMain
        label={t('estimate.form.lineTotal')}
        figure={form.preview ? format.money(lineTotal(form.preview)) : '–'}
      />
      <ButtonRow>{children}</ButtonRow>
    </>
  );
}
