import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, type TextField } from '../../../shared/ui';

type InputProps = ComponentProps<typeof TextField>;

export function useEmailInput(): InputProps {
  const { t } = useTranslation();
  return {
    label: t('auth.email'),
    placeholder: t('auth.emailExample'),
    inputMode: 'email',
    autoComplete: 'email',
    textContentType: 'username',
    autoCapitalize: 'none',
    autoCorrect: false,
    enterKeyHint: 'next',
  };
}

export function usePasswordInput(
  autoComplete: 'current-password' | 'new-password',
): InputProps {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  return {
    label: t('auth.password'),
    hint: autoComplete === 'new-password' ? t('auth.passwordHint') : undefined,
    secureTextEntry: !isShown,
    autoComplete,
    autoCapitalize: 'none',
    autoCorrect: false,
    enterKeyHint: 'go',
    trailing: (
      <IconButton
        icon={isShown ? EyeOff : Eye}
        tone="muted"
        label={t(isShown ? 'auth.hidePassword' : 'auth.showPassword')}
        onPress={() => setIsShown(!isShown)}
      />
    ),
  };
}
