import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ChoiceSheet,
  IconRow,
  Sheet,
  Text,
} from '../../../../shared/ui';
import { stepsFrom, type TreeRow } from '../../domain/tree';
import type { StructureViewModel } from '../../hooks/useStructureStep';

interface Props {
  row: TreeRow;
  structure: StructureViewModel;
}

export function NodeMenu({ row, structure }: Props): ReactElement {
  const { t } = useTranslation();
  const [action, setAction] = useState<'changeZone' | 'delete'>();
  const { rows, move, remove, closeSheet } = structure;
  const { node } = row;
  const { up, down } = stepsFrom(rows, node);
  const count = structure.lineCountOf(node);
  const otherZones = rows
    .filter(other => other.node.type === 'zone' && other.id !== row.zone.id)
    .map(({ zone }) => ({ value: zone.id, label: zone.name }));

  if (action === 'delete') {
    return (
      <Sheet
        title={t('plans.tree.deleteQuestion', { name: node.name })}
        onClose={closeSheet}
      >
        <Text tone="muted">{t('plans.tree.holdsLines', { count })}</Text>
        <Button
          variant="secondary"
          label={t('plans.tree.keepLines', { count })}
          onPress={() => remove(node, 'keep')}
        />
        <Button
          variant="destructive"
          label={t('plans.tree.deleteLines', { count })}
          onPress={() => remove(node, 'delete')}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={node.name} onClose={closeSheet}>
      <IconRow
        icon={Pencil}
        title={t(
          node.type === 'zone' ? 'plans.tree.editZone' : 'plans.tree.rename',
        )}
        onPress={() => structure.openSheet({ kind: 'edit', row })}
      />
      <IconRow
        icon={ArrowUp}
        title={t('plans.tree.moveUp')}
        isDisabled={!up}
        onPress={() => up && move(node, up)}
      />
      <IconRow
        icon={ArrowDown}
        title={t('plans.tree.moveDown')}
        isDisabled={!down}
        onPress={() => down && move(node, down)}
      />
      {node.type === 'workPackage' && otherZones.length > 0 && (
        <IconRow
          icon={FolderInput}
          title={t('plans.tree.changeZone')}
          onPress={() => setAction('changeZone')}
        />
      )}
      <IconRow
        tone="destructive"
        icon={Trash}
        title={t('common.delete')}
        onPress={() => (count > 0 ? setAction('delete') : remove(node, 'keep'))}
      />
      {action === 'changeZone' && (
        <ChoiceSheet
          title={t('plans.tree.changeZone')}
          choices={otherZones}
          onSelect={zoneId => move(node, { zoneId, index: Infinity })}
          onClose={() => setAction(undefined)}
        />
      )}
    </Sheet>
  );
}
