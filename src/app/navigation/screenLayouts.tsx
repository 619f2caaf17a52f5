import type { ReactElement } from 'react';
import { OverlayHost } from '../../shared/ui/components/Overlay';
import { CrashBoundary } from './CrashBoundary';
import { ProjectGate } from './ProjectGate';

interface LayoutProps {
  route: { params?: object };
  children: ReactElement;
}

/** A tab's sheets show in the stack screen around the tabs, and so cover the tab bar. */
export function tabScreen({ children }: LayoutProps): ReactElement {
  return <CrashBoundary>{children}</CrashBoundary>;
}

export function guardedScreen({ children }: LayoutProps): ReactElement {
  return (
    <CrashBoundary>
      <OverlayHost>{children}</OverlayHost>
    </CrashBoundary>
  );
}

/** For the routes that take a `projectId`. */
export function projectScreen({ route, children }: LayoutProps): ReactElement {
  const { projectId } = route.params as { projectId: string };
  return (
    <CrashBoundary>
      <ProjectGate projectId={projectId}>
        <OverlayHost>{children}</OverlayHost>
      </ProjectGate>
    </CrashBoundary>
  );
}
