import type { Session } from '@aplomb/core';
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import type { DependencyContainer } from 'tsyringe';
import { useContainer } from '../../shared/ui/hooks/useService';
import { UserContext } from '../../shared/ui/hooks/useSignedInUser';
import { createAccountContainer } from '../bootstrap/createAccountContainer';
import { startFiles } from '../bootstrap/services/files';
import { startPrices } from '../bootstrap/services/prices';
import { startRecords } from '../bootstrap/services/records';
import { ServicesProvider } from './ServicesProvider';

const BACKGROUND_WORK = [startRecords, startFiles, startPrices];

/** Builds and starts a session's services, and stops them when it ends. */
export function AccountProvider({
  session: { user, token },
  children,
}: PropsWithChildren<{ session: Session }>): ReactElement | null {
  const appContainer = useContainer();
  const [container, setContainer] = useState<DependencyContainer>();

  useEffect(() => {
    const accountContainer = createAccountContainer(
      appContainer,
      user.id,
      token,
    );
    const stops = BACKGROUND_WORK.map(start => start(accountContainer));
    setContainer(accountContainer);
    return () => stops.reverse().forEach(stop => stop());
  }, [appContainer, user.id, token]);

  if (!container) {
    return null;
  }
  return (
    <ServicesProvider container={container}>
      <UserContext value={user}>{children}</UserContext>
    </ServicesProvider>
  );
}
