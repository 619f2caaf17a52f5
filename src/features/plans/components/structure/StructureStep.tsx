import ListTree from 'lucide-react-native/icons/list-tree';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, FlatList, View } from 'react-native';
import {
  Button,
  CONTENT_COLUMN,
  EmptyState,
  Text,
} from '../../../../shared/ui';
import type { PlansViewModel } from '../../hooks/usePlansScreen';
import { useStructureStep } from '../../hooks/useStructureStep';
import { useTreeDrag } from '../../hooks/useTreeDrag';
import { EditNodeSheet } from './EditNodeSheet';
import { NodeMenu } from './NodeMenu';
import { NodeRow } from './NodeRow';
import { PackageSheet } from './PackageSheet';
import { StructureNotices } from './StructureNotices';
import { ZoneSheet } from './ZoneSheet';

const SCREENS_DRAWN = 7;

export function StructureStep({
  plans,
}: {
  plans: PlansViewModel;
}): ReactElement {
  const { t } = useTranslation();
  const structure = useStructureStep();
  const { rows, sheet, openSheet, closeSheet } = structure;
  const { dragged, ...drag } = useTreeDrag(rows, structure.move);

  return (
    <View
      ref={drag.frameRef}
      collapsable={false}
      className="flex-1 overflow-hidden"
    >
      <FlatList
        ref={drag.listRef}
        data={rows}
        renderItem={({ item }) => (
          <NodeRow
            {...item}
            isDragged={dragged?.id === item.id || dragged?.id === item.zone.id}
            isAboveDrop={drag.afterId === item.id}
            drag={drag.handlers}
            onOpen={openSheet}
          />
        )}
        initialNumToRender={16}
        // The dragged row holds the gesture, so it must stay drawn however far the list scrolls.
        windowSize={dragged ? rows.length : SCREENS_DRAWN}
        scrollEnabled={!dragged}
        onScroll={drag.onScroll}
        scrollEventThrottle={16}
        ListHeaderComponent={
          <StructureNotices plans={plans} structure={structure} />
        }
        ListEmptyComponent={
          <EmptyState
            icon={ListTree}
            title={t('plans.tree.emptyTitle')}
            message={t('plans.tree.emptyMessage')}
          />
        }
        ListFooterComponent={
          <Button
            variant="dashed"
            icon={Plus}
            label={t('plans.tree.addZone')}
            onPress={() => openSheet({ kind: 'newZone' })}
          />
        }
        contentContainerClassName={`${CONTENT_COLUMN} pb-6 pt-1`}
      />
      {dragged && (
        <View className="pointer-events-none absolute -top-6 left-0 right-0">
          <Animated.View
            style={{ transform: [{ translateY: drag.fingerTop }] }}
          >
            <View className={CONTENT_COLUMN}>
              <View className="ml-11 h-12 justify-center self-start rounded-xl border border-accent bg-card px-4">
                <Text weight="semibold" numberOfLines={1}>
                  {dragged.node.name}
                </Text>
              </View>
            </View>
          </Animated.View>
        </View>
      )}
      {sheet?.kind === 'newZone' && <ZoneSheet onClose={closeSheet} />}
      {sheet?.kind === 'newPackage' && (
        <PackageSheet zone={sheet.row.zone} onClose={closeSheet} />
      )}
      {sheet?.kind === 'edit' && (
        <EditNodeSheet row={sheet.row} onClose={closeSheet} />
      )}
      {sheet?.kind === 'menu' && (
        <NodeMenu row={sheet.row} structure={structure} />
      )}
    </View>
  );
}
