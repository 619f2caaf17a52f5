import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, Text } from '../../../../shared/ui';
import type { Review } from '../../hooks/useReview';

export function ReviewToggle({
  review: { findings, isOpen, toggle },
}: {
  review: Review;
}): ReactElement {
  const { t } = useTranslation();
  const unpriced = findings.filter(({ kind }) => kind === 'unpriced');
  return (
    <Pressable
      role="button"
      aria-expanded={isOpen}
      onPress={toggle}
      className="min-h-11 flex-row items-center gap-2.5 rounded-xl bg-warning/10 px-3 py-2 active:opacity-70"
    >
      <Icon icon={ListChecks} tone="warning" size={18} />
      <View className="flex-1">
        <Text size="sm" weight="semibold" tone="warning">
          {t('estimate.checks.count', { count: findings.length })}
        </Text>
        {unpriced.length > 0 && (
          <Text size="sm" tone="warning">
            {t('estimate.leftToPrice', { count: unpriced.length })}
          </Text>
        )}
      </View>
      <Icon icon={isOpen ? ChevronUp : ChevronDown} tone="warning" size={18} />
    </Pressable>
  );
}
