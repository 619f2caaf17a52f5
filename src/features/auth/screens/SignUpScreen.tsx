import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  BackHeader,
  Button,
  ErrorNotice,
  FormField,
  LeaveGuard,
  Screen,
  ScreenScroll,
} from '../../../shared/ui';
import { RolePicker } from '../components/RolePicker';
import { useEmailInput, usePasswordInput } from '../hooks/useCredentialInputs';
import { useSignUpScreen } from '../hooks/useSignUpScreen';

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const { form, role, chooseRole, submit } = useSignUpScreen();
  const emailInput = useEmailInput();
  const passwordInput = usePasswordInput('new-password');
  return (
    <Screen header={<BackHeader title={t('auth.createAccount')} />}>
      <ScreenScroll>
        <View className="w-full max-w-md gap-4 self-center">
          <FormField
            control={form.control}
            name="displayName"
            label={t('auth.name')}
            autoComplete="name"
            autoCapitalize="words"
            {...form.leadsTo('email')}
          />
          <FormField
            control={form.control}
            name="email"
            {...emailInput}
            {...form.leadsTo('password')}
          />
          <FormField
            control={form.control}
            name="password"
            {...passwordInput}
            onSubmitEditing={submit}
          />
          <RolePicker selected={role} onSelect={chooseRole} />
          <ErrorNotice error={form.submitError} />
          <Button
            label={t('auth.signUp')}
            isBusy={form.isSubmitting}
            onPress={submit}
          />
        </View>
      </ScreenScroll>
      <LeaveGuard hasUnsavedInput={form.isDirty} />
    </Screen>
  );
}
