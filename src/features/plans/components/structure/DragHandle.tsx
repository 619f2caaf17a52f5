import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../../shared/ui';
import type { TreeRow } from '../../domain/tree';
import type { DragHandlers } from '../../hooks/useTreeDrag';

/** Screen readers skip it: the row's menu has the same moves. */
export function DragHandle({
  row,
  drag,
}: {
  row: TreeRow;
  drag: DragHandlers;
}): ReactElement {
  return (
    <View
      testID={`handle of ${row.node.name}`}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent }) => {
        drag.start(row, nativeEvent.pageY);
        // On Android, this keeps the list from taking the gesture to scroll.
        return true;
      }}
      onResponderMove={({ nativeEvent }) => drag.follow(nativeEvent.pageY)}
      onResponderRelease={() => drag.release(row)}
      onResponderTerminationRequest={() => false}
      onResponderTerminate={drag.cancel}
      className="w-11 items-center justify-center self-stretch"
    >
      <Icon icon={GripVertical} tone="muted" size={18} />
    </View>
  );
}
