import House from 'lucide-react-native/icons/house';
import PaintRoller from 'lucide-react-native/icons/paint-roller';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import {
  Button,
  CONTENT_COLUMN,
  EmptyState,
  IconButton,
  LoadingState,
  Screen,
  SearchField,
  TabHeader,
} from '../../../shared/ui';
import { SyncStatus } from '../../sync';
import { ProjectTile } from '../components/ProjectTile';
import { UndoBars } from '../components/UndoBars';
import { useProjectsScreen } from '../hooks/useProjectsScreen';

export function ProjectsScreen(): ReactElement {
  const { t } = useTranslation();
  const {
    loading,
    hasProjects,
    matches,
    search,
    setSearch,
    refresh,
    openProject,
    startProject,
  } = useProjectsScreen();
  const addButton = (
    <IconButton
      icon={Plus}
      tone="onPrimary"
      label={t('projects.new')}
      onPress={startProject}
    />
  );
  const emptyState = hasProjects ? (
    <EmptyState
      icon={SearchX}
      title={t('projects.noMatch.title')}
      message={t('projects.noMatch.message')}
    />
  ) : (
    <EmptyState
      icon={PaintRoller}
      title={t('projects.empty.title')}
      message={t('projects.empty.message')}
    >
      <Button
        icon={Plus}
        label={t('projects.empty.action')}
        onPress={startProject}
      />
    </EmptyState>
  );

  return (
    <Screen
      header={
        <TabHeader
          icon={House}
          title={t('projects.title')}
          action={addButton}
        />
      }
    >
      {hasProjects && (
        <View className={`${CONTENT_COLUMN} pb-3`}>
          <SearchField
            label={t('projects.search')}
            value={search}
            onChange={setSearch}
          />
        </View>
      )}
      <FlatList
        {...refresh}
        data={matches}
        keyExtractor={({ project }) => project.id}
        renderItem={({ item }) => (
          <ProjectTile {...item} onPress={openProject} />
        )}
        ListEmptyComponent={
          loading ? <LoadingState query={loading} /> : emptyState
        }
        initialNumToRender={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerClassName={`${CONTENT_COLUMN} grow gap-3 pb-6`}
      />
      <SyncStatus />
      <UndoBars />
    </Screen>
  );
}
