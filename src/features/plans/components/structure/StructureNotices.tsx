import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Notice,
  useOpenProject,
  useProjectRecords,
} from '../../../../shared/ui';
import { isUnmeasured } from '../../domain/tree';
import type { PlansViewModel } from '../../hooks/usePlansScreen';
import type { StructureViewModel } from '../../hooks/useStructureStep';

interface Props {
  plans: PlansViewModel;
  structure: StructureViewModel;
}

/** What to know of the reading before approving its result. */
export function StructureNotices({ plans, structure }: Props): ReactElement {
  const { t } = useTranslation();
  const project = useOpenProject();
  const { reply, isNoteUnheeded } = plans.reading;
  const unreadFiles = useProjectRecords('planFile').filter(
    file => file.failure ?? file.unreadPages,
  );
  const unmeasured = structure.rows.filter(
    ({ node, isLastOfZone }) =>
      node.type === 'zone' && !isLastOfZone && isUnmeasured(node, project),
  );
  const [row] = unmeasured;

  const notices = [
    unreadFiles.length > 0 && {
      message: t('plans.tree.unreadFiles', { count: unreadFiles.length }),
      action: {
        label: t('plans.tree.see'),
        onPress: () => plans.showStep('files'),
      },
    },
    reply?.files.every(file => !file.roomCount) && {
      message: t('plans.tree.noRoomRead'),
    },
    isNoteUnheeded && { message: t('plans.tree.noteUnheeded') },
    reply &&
      reply.unreadableCount > 0 && {
        message: t('common.unreadableItems', { count: reply.unreadableCount }),
      },
    row && {
      message: t('plans.tree.unmeasured', { count: unmeasured.length }),
      action: {
        label: t('plans.tree.enter'),
        onPress: () => structure.openSheet({ kind: 'edit', row }),
      },
    },
  ];

  return (
    <>
      {notices.map(
        notice =>
          notice && (
            <View key={notice.message} className="mb-3">
              <Notice {...notice} />
            </View>
          ),
      )}
    </>
  );
}
