import {
  GENERAL_NAME,
  inOrder,
  TRADE_NAMES,
  tradeFinder,
  TRADES,
  tradeSchema,
  type Language,
  type LineItem,
  type Trade,
  type Zone,
} from '@aplomb/core';
import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useEstimateParts,
  useFormatter,
  type Choice,
} from '../../../shared/ui';
import type { Destination } from '../application/addLines';

export const GENERAL = 'general';
const NEW_ZONE = 'new';

/** The props of a `SelectField`. */
export interface Selection {
  choices: Choice<string>[];
  selected: string;
  onSelect: (value: string) => void;
}

export interface Placement {
  zone: Selection;
  /** The zone's packages, then the trades that have none there yet. */
  workPackage: Selection;
  /** Not `value`: a sheet gets new props a render late, and a phone would undo each keystroke meanwhile. */
  newZoneName?: { defaultValue: string; onChangeText: (text: string) => void };
  hasChanged: boolean;
  destination: Destination;
  trade: Trade;
}

export function zoneChoices(
  zones: Zone[],
  language: Language,
): Choice<string>[] {
  return [
    ...inOrder(zones).map(({ id, name }) => ({ value: id, label: name })),
    { value: GENERAL, label: GENERAL_NAME[language] },
  ];
}

/** The zone and package fields of a line's form. */
export function usePlacement(line?: LineItem): Placement {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const { zones, packages } = useEstimateParts();
  const [opening] = useState(() => {
    const zoneId = packages.find(({ id }) => id === line?.packageId)?.zoneId;
    return {
      zoneKey: zones.find(({ id }) => id === zoneId)?.id ?? GENERAL,
      packageId: line?.packageId,
      trade: line ? tradeFinder(packages)(line) : 'other',
    };
  });
  const [chosen, setChosen] = useState(opening);
  const [newZoneName, setNewZoneName] = useState('');

  const zone = zones.find(({ id }) => id === chosen.zoneKey);
  const zonePackages = inOrder(
    packages.filter(({ zoneId }) => zoneId === chosen.zoneKey),
  );
  const workPackage =
    zonePackages.find(({ id }) => id === chosen.packageId) ??
    zonePackages.find(({ trade }) => trade === chosen.trade);
  const freeTrades = TRADES.filter(
    trade => !zonePackages.some(existing => existing.trade === trade),
  );
  const isNewZone = chosen.zoneKey === NEW_ZONE;
  const room = isNewZone
    ? { name: newZoneName.trim() || t('estimate.form.newZone') }
    : undefined;

  function choosePackage(value: string): void {
    const existing = zonePackages.find(({ id }) => id === value);
    setChosen({
      ...chosen,
      packageId: existing?.id,
      trade: existing
        ? (existing.trade ?? chosen.trade)
        : tradeSchema.parse(value),
    });
  }

  return {
    zone: {
      choices: [
        ...zoneChoices(zones, language),
        { value: NEW_ZONE, label: t('estimate.form.newZone') },
      ],
      selected: chosen.zoneKey,
      onSelect: zoneKey => setChosen({ ...chosen, zoneKey }),
    },
    workPackage: {
      choices: [
        ...zonePackages.map(({ id, name }) => ({ value: id, label: name })),
        ...freeTrades.map(trade => ({
          value: trade,
          label: TRADE_NAMES[trade][language],
        })),
      ],
      selected: workPackage?.id ?? chosen.trade,
      onSelect: choosePackage,
    },
    newZoneName: isNewZone
      ? { defaultValue: newZoneName, onChangeText: setNewZoneName }
      : undefined,
    hasChanged: !isEqual(chosen, opening),
    destination: { packageId: workPackage?.id, zoneId: zone?.id, room },
    trade: chosen.trade,
  };
}
