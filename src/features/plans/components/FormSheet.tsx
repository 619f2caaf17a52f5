import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Sheet } from '../../../shared/ui';

interface Props extends PropsWithChildren {
  title: string;
  form: { isDirty: boolean; isSubmitting: boolean; submitError: unknown };
  onSave: () => void;
  onClose: () => void;
}

export function FormSheet({ form, onSave, ...sheet }: Props): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <>
      <ErrorNotice error={form.submitError} />
      <Button
        label={t('common.save')}
        isBusy={form.isSubmitting}
        onPress={onSave}
      />
    </>
  );
  return <Sheet {...sheet} hasUnsavedInput={form.isDirty} footer={footer} />;
}
