import { useTranslation } from 'react-i18next';
import { joinDetails, useProjectRecords } from '../../../shared/ui';

/** "2 files · 2 zones · 7 packages", without what there is none of. */
export function usePlansSummary(): string {
  const { t } = useTranslation();
  const counts = [
    ['files', useProjectRecords('planFile').length],
    ['zones', useProjectRecords('zone').length],
    ['packages', useProjectRecords('workPackage').length],
  ] as const;
  return joinDetails(
    ...counts
      .filter(([, count]) => count > 0)
      .map(([name, count]) => t(`plans.count.${name}`, { count })),
  );
}
