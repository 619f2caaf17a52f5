import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField, FormSheet, Text } from '../../../shared/ui';
import { useSupportSheet } from '../hooks/useSupportSheet';

interface Props {
  email: string;
  onClose: () => void;
}

export function SupportSheet({ email, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { form, send } = useSupportSheet(onClose);
  return (
    <FormSheet
      title={t('settings.support.title')}
      form={form}
      saveLabel={t(form.submitError ? 'common.retry' : 'settings.support.send')}
      onSave={send}
      onClose={onClose}
    >
      <Text size="sm" tone="muted">
        {t('settings.support.intro', { email })}
      </Text>
      <FormField
        control={form.control}
        name="subject"
        label={t('settings.support.subject')}
        {...form.leadsTo('message')}
      />
      <FormField
        control={form.control}
        name="message"
        label={t('settings.support.message')}
        placeholder={t('settings.support.messageExample')}
        multiline
        textAlignVertical="top"
        className="min-h-36"
      />
    </FormSheet>
  );
}
