import { sumAmounts } from '@aplomb/core';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, useFormatter } from '../../../shared/ui';

interface Props {
  budget: number;
  total: number;
}

const STANDING_TONES = {
  unspent: 'muted',
  under: 'success',
  exact: 'success',
  over: 'warning',
} as const;

function standingOf(
  budget: number,
  total: number,
): keyof typeof STANDING_TONES {
  if (total === 0) {
    return 'unspent';
  }
  if (total === budget) {
    return 'exact';
  }
  return total < budget ? 'under' : 'over';
}

export function BudgetNotice({ budget, total }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const standing = standingOf(budget, total);
  return (
    <Notice
      icon={Wallet}
      tone={STANDING_TONES[standing]}
      message={t(`projects.budget.${standing}`, {
        gap: format.money(Math.abs(sumAmounts([budget, -total]))),
        budget: format.money(budget),
      })}
    />
  );
}
