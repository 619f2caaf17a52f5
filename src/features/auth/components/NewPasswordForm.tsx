import {
  RESET_CODE_DIGITS,
  RESET_CODE_MINUTES,
  type ResetRequest,
} from '@aplomb/core';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ErrorNotice, FormField, Notice } from '../../../shared/ui';
import { usePasswordInput } from '../hooks/useCredentialInputs';
import { useNewPasswordForm } from '../hooks/useNewPasswordForm';

interface Props {
  request: ResetRequest;
  onChangeAddress: () => void;
}

export function NewPasswordForm({
  request,
  onChangeAddress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { form, isResending, submit, resend } = useNewPasswordForm(request);
  const passwordInput = usePasswordInput('new-password');
  return (
    <>
      <Notice
        tone="accent"
        icon={MailCheck}
        message={t('auth.reset.sent', { email: request.email })}
      />
      <FormField
        control={form.control}
        name="code"
        label={t('auth.reset.code')}
        hint={t('auth.reset.codeHint', {
          digits: RESET_CODE_DIGITS,
          minutes: RESET_CODE_MINUTES,
        })}
        inputMode="numeric"
        autoComplete="one-time-code"
        {...form.leadsTo('password')}
      />
      <FormField
        control={form.control}
        name="password"
        {...passwordInput}
        label={t('auth.reset.newPassword')}
        onSubmitEditing={submit}
      />
      <ErrorNotice error={form.submitError} />
      <Button
        label={t('auth.reset.confirm')}
        isBusy={form.isSubmitting}
        onPress={submit}
      />
      <View className="flex-row flex-wrap justify-around gap-x-4">
        <Button
          variant="link"
          size="sm"
          label={t('auth.reset.resend')}
          isBusy={isResending}
          onPress={resend}
        />
        <Button
          variant="link"
          size="sm"
          label={t('auth.reset.changeAddress')}
          onPress={onChangeAddress}
        />
      </View>
    </>
  );
}
