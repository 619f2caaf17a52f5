import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { LiveText } from '../components/LiveText';

interface Props {
  onDiscard: () => void;
  onKeep: () => void;
}

export function DiscardQuestion({ onDiscard, onKeep }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      <LiveText role="alert">{t('common.discardQuestion')}</LiveText>
      <ButtonRow>
        <Button
          variant="destructive"
          label={t('common.discard')}
          onPress={onDiscard}
        />
        <Button label={t('common.keepEditing')} onPress={onKeep} />
      </ButtonRow>
    </View>
  );
}
