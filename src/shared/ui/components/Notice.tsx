import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { errorMessage } from '../errorMessage';
import { TONES, type Tone } from '../theme/tones';
import type { Toast } from '../toasts';
import { Icon } from './Icon';
import { LiveText } from './LiveText';
import { Text } from './Text';

interface Props extends Toast {
  tone?: Tone;
  icon?: LucideIcon;
}

/** A tinted box that says something and may offer the next step. */
export function Notice({
  message,
  action,
  tone = 'warning',
  icon = TriangleAlert,
}: Props): ReactElement {
  const Message = tone === 'destructive' ? LiveText : Text;
  return (
    <View
      className={`flex-row items-center gap-2.5 rounded-xl px-3 ${TONES[tone].tint}`}
    >
      <Icon icon={icon} tone={tone} size={18} />
      <Message role="alert" size="sm" tone={tone} className="flex-1 py-2.5">
        {message}
      </Message>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 items-center justify-center active:opacity-60"
        >
          <Text size="sm" weight="bold" tone={tone}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

/** Shows nothing while there is no error. */
export function ErrorNotice({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!error) {
    return null;
  }
  return (
    <Notice
      tone="destructive"
      icon={CircleAlert}
      message={errorMessage(error, t)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
