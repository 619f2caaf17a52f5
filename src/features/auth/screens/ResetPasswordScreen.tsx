import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  BackHeader,
  Button,
  ErrorNotice,
  FormField,
  Screen,
  ScreenScroll,
  Text,
  type ScreenProps,
} from '../../../shared/ui';
import { NewPasswordForm } from '../components/NewPasswordForm';
import { useEmailInput } from '../hooks/useCredentialInputs';
import { useResetPasswordScreen } from '../hooks/useResetPasswordScreen';

export function ResetPasswordScreen({
  route,
}: ScreenProps<'ResetPassword'>): ReactElement {
  const { t } = useTranslation();
  const { form, sentRequest, requestCode, changeAddress } =
    useResetPasswordScreen(route.params.email);
  const emailInput = useEmailInput();
  return (
    <Screen header={<BackHeader title={t('auth.reset.title')} />}>
      <ScreenScroll>
        <View className="w-full max-w-md gap-4 self-center">
          {sentRequest ? (
            <NewPasswordForm
              request={sentRequest}
              onChangeAddress={changeAddress}
            />
          ) : (
            <>
              <Text tone="muted">{t('auth.reset.intro')}</Text>
              <FormField
                control={form.control}
                name="email"
                {...emailInput}
                enterKeyHint="send"
                onSubmitEditing={requestCode}
              />
              <ErrorNotice error={form.submitError} />
              <Button
                label={t('auth.reset.send')}
                isBusy={form.isSubmitting}
                onPress={requestCode}
              />
            </>
          )}
        </View>
      </ScreenScroll>
    </Screen>
  );
}
