import { chunk, type LookAspect, type LookChange } from '@aplomb/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  FieldRow,
  PressableCard,
  Sheet,
  Text,
  useFormatter,
} from '../../../shared/ui';
import { LOOK_CHOICES } from '../domain/lookChoices';

interface Props {
  aspect: LookAspect;
  onChoose: (change: LookChange) => void;
  onClose: () => void;
}

export function LookChoiceSheet({
  aspect,
  onChoose,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatter();

  function choose(prompt: string): void {
    onClose();
    onChoose({ prompt, aspect });
  }

  return (
    <Sheet title={t(`visualize.aspects.${aspect}`)} onClose={onClose}>
      {chunk(LOOK_CHOICES[aspect], 2).map((pair, row) => (
        <FieldRow key={row}>
          {pair.map(({ name, colors }) => (
            <PressableCard
              key={name.en}
              onPress={() => choose(name[language])}
              className="grow"
            >
              <View className="h-14 flex-row">
                {colors.map(backgroundColor => (
                  <View
                    key={backgroundColor}
                    className="flex-1"
                    style={{ backgroundColor }}
                  />
                ))}
              </View>
              <Text size="sm" weight="medium" className="px-3 py-2">
                {name[language]}
              </Text>
            </PressableCard>
          ))}
        </FieldRow>
      ))}
    </Sheet>
  );
}
