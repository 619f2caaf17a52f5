import { LIMITS } from '@aplomb/core';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, InputBox, LeaveGuard, LiveText } from '../../../shared/ui';
import type { Conversation } from '../hooks/useConversation';

interface Props {
  isDisabled: boolean;
  onSend: Conversation['send'];
}

/** Holds the draft itself, so that a keystroke renders none of the thread. */
export function Composer({ isDisabled, onSend }: Props): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useState('');
  const text = draft.trim();
  const isTooLong = text.length > LIMITS.chatMessageCharacters;
  return (
    <>
      {isTooLong && (
        <LiveText role="alert" size="sm" tone="destructive">
          {t('validation.tooLong', { limit: LIMITS.chatMessageCharacters })}
        </LiveText>
      )}
      <View className="flex-row items-center gap-2.5">
        <View className="flex-1">
          <InputBox
            multiline
            aria-label={t('assistant.message')}
            placeholder={t('assistant.placeholder')}
            value={draft}
            onChangeText={setDraft}
            hasError={isTooLong}
            className="max-h-32"
          />
        </View>
        <IconButton
          icon={ArrowUp}
          tone="onPrimary"
          label={t('assistant.send')}
          isDisabled={isDisabled || isTooLong || text === ''}
          onPress={() => onSend(text, () => setDraft(''))}
        />
      </View>
      <LeaveGuard hasUnsavedInput={text !== ''} />
    </>
  );
}
