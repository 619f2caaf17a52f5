import type { ReactElement } from 'react';
import { CrashBoundary } from './CrashBoundary';
import { ProjectGate } from './ProjectGate';

interface LayoutProps {
  route: { params?: object };
  children: ReactElement;
}

export function guardedScreen({ children }: LayoutProps): ReactElement {
  return <CrashBoundary>{children}</CrashBoundary>;
}

/** For the routes that take a `projectId`. */
export function projectScreen({ route, children }: LayoutProps): ReactElement {
  const { projectId } = route.params as { projectId: string };
  return (
    <CrashBoundary>
      <ProjectGate projectId={projectId}>{children}</ProjectGate>
    </CrashBoundary>
  );
}
