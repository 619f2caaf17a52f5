import {
  liveRecords,
  type AnyRecord,
  type EstimateParts,
  type Project,
  type ProjectChildType,
  type RecordOf,
} from '@aplomb/core';
import { createContext, useContext, useMemo } from 'react';

export const OpenProjectContext = createContext<Project | undefined>(undefined);
export const ProjectRecordsContext = createContext<AnyRecord[]>([]);

/** The project of the present screen, which `ProjectGate` has loaded. */
export function useOpenProject(): Project {
  const project = useContext(OpenProjectContext);
  if (!project) {
    throw new Error(
      'This screen belongs among the project screens of the navigator.',
    );
  }
  return project;
}

export function useProjectRecords<Type extends ProjectChildType>(
  type: Type,
): RecordOf<Type>[] {
  const records = useContext(ProjectRecordsContext);
  return useMemo(() => liveRecords(records, type), [records, type]);
}

export function useEstimateParts(): EstimateParts {
  const zones = useProjectRecords('zone');
  const packages = useProjectRecords('workPackage');
  const lines = useProjectRecords('lineItem');
  return useMemo(() => ({ zones, packages, lines }), [zones, packages, lines]);
}
