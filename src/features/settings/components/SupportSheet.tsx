import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorNotice,
  FormField,
  Sheet,
  Text,
} from '../../../shared/ui';
import { useSupportSheet } from '../hooks/useSupportSheet';

interface Props {
  email: string;
  onClose: () => void;
}

export function SupportSheet({ email, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { form, send } = useSupportSheet(onClose);
  const footer = (
    <>
      <ErrorNotice error={form.submitError} />
      <Button
        label={t(form.submitError ? 'common.retry' : 'settings.support.send')}
        isBusy={form.isSubmitting}
        onPress={send}
      />
    </>
  );
  return (
    <Sheet
      title={t('settings.support.title')}
      hasUnsavedInput={form.isDirty}
      onClose={onClose}
      footer={footer}
    >
      <Text size="sm" tone="muted">
        {t('settings.support.intro', { email })}
      </Text>
      <FormField
        control={form.control}
        name="subject"
        label={t('settings.support.subject')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('message')}
      />
      <FormField
        control={form.control}
        name="message"
        label={t('settings.support.message')}
        placeholder={t('settings.support.messageExample')}
        multiline
        textAlignVertical="top"
        className="h-36"
      />
    </Sheet>
  );
}
