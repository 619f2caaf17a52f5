import { UNIT_SYSTEMS } from '@aplomb/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Preferences } from '../../../shared/application/state';
import { Caption, Segmented } from '../../../shared/ui';

const APPEARANCES = ['system', 'light', 'dark'] as const;

interface Props {
  preferences: Preferences;
  onChange: (changes: Partial<Preferences>) => void;
}

export function DisplayChoices({ preferences, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View className="gap-2">
        <Caption>{t('settings.units.title')}</Caption>
        <Segmented
          label={t('settings.units.title')}
          choices={UNIT_SYSTEMS.map(value => ({
            value,
            label: t(`settings.units.${value}`),
          }))}
          selected={preferences.unitSystem}
          onSelect={unitSystem => onChange({ unitSystem })}
        />
      </View>
      <View className="gap-2">
        <Caption>{t('settings.appearance.title')}</Caption>
        <Segmented
          label={t('settings.appearance.title')}
          choices={APPEARANCES.map(value => ({
            value,
            label: t(`settings.appearance.${value}`),
          }))}
          selected={preferences.appearance}
          onSelect={appearance => onChange({ appearance })}
        />
      </View>
    </>
  );
}
