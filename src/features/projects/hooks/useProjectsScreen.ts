import { liveRecords } from '@aplomb/core';
import { useCallback, useMemo, useState } from 'react';
import { ACCOUNT_SCOPE } from '../../../shared/application/ports/RecordRepository';
import {
  useAppNavigation,
  useDigests,
  usePullToRefresh,
  useScopeRecords,
  type Loading,
  type PullToRefresh,
} from '../../../shared/ui';
import { useFirstPull } from '../../sync';
import { listProjects, type ListedProject } from '../domain/listedProjects';

interface ProjectsViewModel {
  loading?: Loading;
  hasProjects: boolean;
  matches: ListedProject[];
  search: string;
  setSearch: (text: string) => void;
  refresh: PullToRefresh;
  openProject: (projectId: string) => void;
  startProject: () => void;
}

export function useProjectsScreen(): ProjectsViewModel {
  const navigation = useAppNavigation();
  const records = useScopeRecords(ACCOUNT_SCOPE);
  const digests = useDigests();
  const firstPull = useFirstPull();
  const refresh = usePullToRefresh();
  const [search, setSearch] = useState('');
  const projects = useMemo(
    () => liveRecords(records.data ?? [], 'project'),
    [records.data],
  );
  const matches = useMemo(
    () => (digests.data ? listProjects(projects, digests.data, search) : []),
    [projects, digests.data, search],
  );

  return {
    loading: [records, digests].find(query => !query.isSuccess) ?? firstPull,
    hasProjects: projects.length > 0,
    matches,
    search,
    setSearch,
    refresh,
    openProject: useCallback(
      projectId => navigation.navigate('Project', { projectId }),
      [navigation],
    ),
    startProject: () => navigation.navigate('NewProject'),
  };
}
