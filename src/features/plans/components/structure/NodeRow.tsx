import { givenArea, isOutdated } from '@aplomb/core';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import {
  IconButton,
  joinDetails,
  Text,
  useFormatter,
  useOpenProject,
} from '../../../../shared/ui';
import { isUnmeasured, type TreeRow } from '../../domain/tree';
import type { TreeSheet } from '../../hooks/useStructureStep';
import type { DragHandlers } from '../../hooks/useTreeDrag';
import { rowFrame } from '../rowFrame';
import { DragHandle } from './DragHandle';

interface Props extends TreeRow {
  isDragged: boolean;
  isAboveDrop: boolean;
  drag: DragHandlers;
  onOpen: (sheet: TreeSheet) => void;
}

function Row({
  isDragged,
  isAboveDrop,
  drag,
  onOpen,
  ...row
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const project = useOpenProject();
  const { node } = row;
  const { name } = node;
  const isZone = node.type === 'zone';
  const hasWarning = isZone ? isUnmeasured(node, project) : isOutdated(node);

  return (
    <View
      onLayout={({ nativeEvent }) =>
        drag.measure(row, nativeEvent.layout.height)
      }
    >
      <View
        // Or fading the row would move the handle to another native parent, under the finger.
        collapsable={false}
        className={`flex-row items-center pr-1 ${rowFrame(row)} ${isDragged ? 'opacity-40' : ''}`}
      >
        <DragHandle row={row} drag={drag} />
        <Pressable
          role="button"
          onPress={() => onOpen({ kind: 'edit', row })}
          className="min-h-12 flex-1 justify-center py-2 active:opacity-60"
        >
          <Text weight={isZone ? 'semibold' : 'regular'} selectable={false}>
            {isZone ? joinDetails(name, format.surface(givenArea(node))) : name}
          </Text>
          {hasWarning && (
            <Text size="xs" weight="medium" tone="warning">
              {t(isZone ? 'plans.tree.addArea' : 'plans.status.outdated')}
            </Text>
          )}
        </Pressable>
        {isZone && (
          <IconButton
            icon={Plus}
            label={t('plans.tree.addPackageTo', { name })}
            onPress={() => onOpen({ kind: 'newPackage', row })}
          />
        )}
        <IconButton
          icon={Ellipsis}
          tone="muted"
          label={t('plans.tree.menuOf', { name })}
          onPress={() => onOpen({ kind: 'menu', row })}
        />
      </View>
      {isAboveDrop && (
        <View
          className={`absolute left-0 right-0 h-1 rounded-full bg-primary ${row.isLastOfZone ? 'bottom-2' : 'bottom-0'}`}
        />
      )}
    </View>
  );
}

/** It takes its row field by field, so that an edit renders only the rows that it changes. */
export const NodeRow = memo(Row);
