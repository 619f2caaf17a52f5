import { sumAmounts } from '@aplomb/core';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, useFormatter } from '../../../shared/ui';

interface Props {
  budget: number;
  total: number;
}

function standingOf(margin: number): 'under' | 'over' | 'exact' {
  if (margin === 0) {
    return 'exact';
  }
  return margin > 0 ? 'under' : 'over';
}

export function BudgetNotice({ budget, total }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const margin = sumAmounts([budget, -total]);
  return (
    <Notice
      icon={Wallet}
      tone={margin < 0 ? 'warning' : 'success'}
      message={t(`projects.budget.${standingOf(margin)}`, {
        gap: format.money(Math.abs(margin)),
        budget: format.money(budget),
      })}
    />
  );
}
