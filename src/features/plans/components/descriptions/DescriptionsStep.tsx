import { givenArea, groupBy } from '@aplomb/core';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import {
  Button,
  CONTENT_COLUMN,
  EmptyState,
  joinDetails,
  ScreenScroll,
  Text,
  useFormatter,
  usePullToRefresh,
} from '../../../../shared/ui';
import type { PlansViewModel } from '../../hooks/usePlansScreen';
import { useTree } from '../../hooks/useTree';
import { rowFrame } from '../rowFrame';
import { ProgressHeader } from './ProgressHeader';
import { ProgressRow } from './ProgressRow';

export function DescriptionsStep({
  plans,
}: {
  plans: PlansViewModel;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const refresh = usePullToRefresh();
  const { rows, packages } = useTree();
  const { writing } = plans;
  const itemsByPackage = groupBy(plans.items, item => item.packageId);

  if (packages.length === 0) {
    return (
      <ScreenScroll>
        <EmptyState
          icon={FileText}
          title={t('plans.descriptions.emptyTitle')}
          message={t('plans.descriptions.emptyMessage')}
        >
          <Button
            label={t('plans.files.emptyTitle')}
            onPress={() => plans.showStep('files')}
          />
        </EmptyState>
      </ScreenScroll>
    );
  }
  return (
    <FlatList
      {...refresh}
      data={rows.filter(
        row => row.node.type === 'workPackage' || !row.isLastOfZone,
      )}
      renderItem={({ item }) => (
        <View className={rowFrame(item)}>
          {item.node.type === 'zone' ? (
            <Text role="heading" weight="semibold" className="px-4 py-3">
              {joinDetails(
                item.node.name,
                format.surface(givenArea(item.node)),
              )}
            </Text>
          ) : (
            <ProgressRow
              workPackage={item.node}
              itemCount={itemsByPackage.get(item.id)?.length ?? 0}
              isBeingWritten={writing.currentId === item.id}
              onOpen={plans.openPackage}
              onRetry={writing.request}
            />
          )}
        </View>
      )}
      initialNumToRender={14}
      ListHeaderComponent={
        <ProgressHeader packages={packages} writing={writing} />
      }
      contentContainerClassName={`${CONTENT_COLUMN} pb-6 pt-1`}
    />
  );
}
