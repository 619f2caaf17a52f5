import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Chip,
  errorMessage,
  ErrorNotice,
  LiveText,
  Notice,
  Spinner,
} from '../../../shared/ui';
import type { AssistantViewModel } from '../hooks/useAssistantScreen';
import { Bubble } from './Bubble';

const OPENERS = ['bathroom', 'kitchen', 'painting', 'floor'] as const;

/** What follows the last message: the wait, a way to retry, or replies to tap. */
export function ThreadEnd({
  assistant,
}: {
  assistant: AssistantViewModel;
}): ReactElement {
  const { t } = useTranslation();
  const { error, isSendingDisabled } = assistant;
  const [last] = assistant.newestFirst;

  if (assistant.isWaiting) {
    return (
      <View className="my-1.5 flex-row items-center gap-2.5 self-start rounded-2xl bg-muted px-3.5 py-2.5">
        <Spinner tone="muted" />
        <LiveText tone="muted">{t('assistant.thinking')}</LiveText>
      </View>
    );
  }
  if (last?.role === 'user') {
    return (
      <View className="py-1.5">
        <Notice
          message={error ? errorMessage(error, t) : t('assistant.unanswered')}
          action={
            isSendingDisabled
              ? undefined
              : { label: t('common.retry'), onPress: assistant.retry }
          }
        />
        <Button
          variant="link"
          size="sm"
          label={t('assistant.withdraw')}
          onPress={() => assistant.withdraw(last.id)}
        />
      </View>
    );
  }
  const replies = last
    ? (last.quickReplies ?? [])
    : OPENERS.map(opener => t(`assistant.openers.${opener}`));
  return (
    <View className="gap-3 py-1.5">
      {!last && <Bubble from="assistant" text={t('assistant.welcome')} />}
      <ErrorNotice error={error} />
      <View className="flex-row flex-wrap gap-2">
        {replies.map(reply => (
          <Chip
            key={reply}
            label={reply}
            isDisabled={isSendingDisabled}
            onPress={() => assistant.send(reply)}
          />
        ))}
      </View>
    </View>
  );
}
