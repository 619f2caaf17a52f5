import { ENERGY_CLASSES, type EnergyClass } from '@aplomb/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

/** The scale keeps the certificate's colours in light and dark, so it takes none from the theme. */
const CLASS_COLORS: Record<EnergyClass, { fill: string; letter: string }> = {
  A: { fill: 'bg-[#00875c]', letter: 'text-white' },
  B: { fill: 'bg-[#52b153]', letter: 'text-slate-900' },
  C: { fill: 'bg-[#a5cc74]', letter: 'text-slate-900' },
  D: { fill: 'bg-[#f4e70f]', letter: 'text-slate-900' },
  E: { fill: 'bg-[#f0b40f]', letter: 'text-slate-900' },
  F: { fill: 'bg-[#eb8235]', letter: 'text-slate-900' },
  G: { fill: 'bg-[#d7221f]', letter: 'text-white' },
};

export function EnergyScale({ label }: { label: EnergyClass }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('certificate.scale', { label })}
      className="flex-row items-center gap-1"
    >
      {ENERGY_CLASSES.map(energyClass => {
        const { fill, letter } = CLASS_COLORS[energyClass];
        const isLabel = energyClass === label;
        return (
          <View
            key={energyClass}
            className={`items-center rounded-lg ${fill} ${isLabel ? 'grow-[2] py-2.5' : 'grow py-1.5'}`}
          >
            <Text
              className={`font-sans font-bold ${letter} ${isLabel ? 'text-3xl' : 'text-sm'}`}
            >
              {energyClass}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
