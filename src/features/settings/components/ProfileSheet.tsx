import type { User } from '@aplomb/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField, FormSheet, Text } from '../../../shared/ui';
import { RolePicker } from '../../auth';
import { useProfileSheet } from '../hooks/useProfileSheet';

interface Props {
  user: User;
  onClose: () => void;
}

export function ProfileSheet({ user, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { form, role, chooseRole, save } = useProfileSheet(user, onClose);
  return (
    <FormSheet
      title={t('settings.profile.title')}
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <Text size="sm" tone="muted">
        {t('settings.profile.signedInAs', { email: user.email })}
      </Text>
      <FormField
        control={form.control}
        name="displayName"
        label={t('auth.name')}
        isRequired
        autoComplete="name"
        autoCapitalize="words"
        {...form.leadsTo('company')}
      />
      <FormField
        control={form.control}
        name="company"
        label={t('settings.profile.company')}
        autoComplete="organization"
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <RolePicker selected={role} onSelect={chooseRole} />
    </FormSheet>
  );
}
