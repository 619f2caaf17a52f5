import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { ErrorNotice } from '../components/Notice';
import { Sheet } from '../components/Sheet';

interface Props extends PropsWithChildren {
  title: string;
  form: { isDirty: boolean; isSubmitting: boolean; submitError: unknown };
  /** In place of "Save". */
  saveLabel?: string;
  onSave: () => void;
  onClose: () => void;
}

/** A sheet of fields, with its button and the reason why the last save failed. */
export function FormSheet({
  form,
  saveLabel,
  onSave,
  ...sheet
}: Props): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <>
      <ErrorNotice error={form.submitError} />
      <Button
        label={saveLabel ?? t('common.save')}
        isBusy={form.isSubmitting}
        onPress={onSave}
      />
    </>
  );
  return <Sheet {...sheet} hasUnsavedInput={form.isDirty} footer={footer} />;
}
