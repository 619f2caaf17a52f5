import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  ErrorNotice,
  FormField,
  Logo,
  Notice,
  Screen,
  ScreenScroll,
  Text,
  useScreenFit,
} from '../../../shared/ui';
import { useEmailInput, usePasswordInput } from '../hooks/useCredentialInputs';
import { useSignInScreen } from '../hooks/useSignInScreen';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { form, hasSessionExpired, submit, openSignUp, openReset } =
    useSignInScreen();
  const { isShort } = useScreenFit();
  const emailInput = useEmailInput();
  const passwordInput = usePasswordInput('current-password');
  return (
    <Screen>
      <ScreenScroll>
        <View
          className={`w-full max-w-md self-center ${isShort ? 'gap-3 pt-3' : 'gap-4 pt-16'}`}
        >
          <Logo />
          <View className="mb-3 gap-1">
            <Text role="heading" size="3xl" weight="bold">
              Aplomb
            </Text>
            <Text tone="muted">{t('auth.tagline')}</Text>
          </View>
          {hasSessionExpired && <Notice message={t('auth.sessionExpired')} />}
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
          <View className="-my-3 self-end">
            <Button
              variant="link"
              size="sm"
              label={t('auth.reset.open')}
              onPress={openReset}
            />
          </View>
          <ErrorNotice error={form.submitError} />
          <Button
            label={t('auth.signIn')}
            isBusy={form.isSubmitting}
            onPress={submit}
          />
          <Button
            variant="secondary"
            label={t('auth.createAccount')}
            onPress={openSignUp}
          />
        </View>
      </ScreenScroll>
    </Screen>
  );
}
