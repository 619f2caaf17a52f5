import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Snackbar } from '../../../shared/ui';
import { useBinnedProjects } from '../hooks/useBinnedProjects';

export function UndoBars(): ReactElement[] {
  const { t } = useTranslation();
  const { projects, undo } = useBinnedProjects();
  return projects.map(({ id, name }) => (
    <View key={id} className="px-4 py-2">
      <Snackbar
        message={t('projects.deleted', { name })}
        action={{ label: t('common.undo'), onPress: () => undo(id) }}
      />
    </View>
  ));
}
