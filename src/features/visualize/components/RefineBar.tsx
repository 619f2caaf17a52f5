import { LOOK_ASPECTS, lookChangeSchema, type LookAspect } from '@aplomb/core';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import {
  Chip,
  IconButton,
  InputBox,
  LeaveGuard,
  LiveText,
} from '../../../shared/ui';
import type { VisualizeViewModel } from '../hooks/useVisualizeScreen';
import { LookChoiceSheet } from './LookChoiceSheet';

const promptRule = lookChangeSchema.shape.prompt;

interface Props {
  /** A room's first render needs no words. */
  isFirstRender: boolean;
  isDisabled: boolean;
  onRender: VisualizeViewModel['render'];
}

export function RefineBar({
  isFirstRender,
  isDisabled,
  onRender,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useState('');
  const [openAspect, setOpenAspect] = useState<LookAspect>();
  const prompt = draft.trim();
  const isTooLong = !promptRule.safeParse(prompt).success;
  const hasSomethingToRender = isFirstRender || prompt !== '';

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-6"
        contentContainerClassName="gap-2 px-6"
      >
        {LOOK_ASPECTS.map(aspect => (
          <Chip
            key={aspect}
            label={t(`visualize.aspects.${aspect}`)}
            isDisabled={isDisabled}
            onPress={() => setOpenAspect(aspect)}
          />
        ))}
      </ScrollView>
      {isTooLong && (
        <LiveText role="alert" size="sm" tone="destructive">
          {t('validation.tooLong', { limit: promptRule.maxLength })}
        </LiveText>
      )}
      <View className="flex-row items-center gap-2.5">
        <View className="flex-1">
          <InputBox
            aria-label={t('visualize.wish')}
            placeholder={t(
              isFirstRender
                ? 'visualize.stylePlaceholder'
                : 'visualize.changePlaceholder',
            )}
            value={draft}
            onChangeText={setDraft}
            hasError={isTooLong}
          />
        </View>
        <IconButton
          icon={WandSparkles}
          tone="onPrimary"
          label={t('visualize.render')}
          isDisabled={isDisabled || isTooLong || !hasSomethingToRender}
          onPress={() => onRender({ prompt }, () => setDraft(''))}
        />
      </View>
      {openAspect && (
        <LookChoiceSheet
          aspect={openAspect}
          onChoose={onRender}
          onClose={() => setOpenAspect(undefined)}
        />
      )}
      <LeaveGuard hasUnsavedInput={hasSomethingToRender} />
    </>
  );
}
