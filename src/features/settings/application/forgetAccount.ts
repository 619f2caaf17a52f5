import type { Saved } from '../../../shared/application/ports/Observed';
import type { SessionState } from '../../../shared/application/state';
import type { LocalAccountData } from './LocalAccountData';

/** The data goes before the session, so a crash between the two leaves nothing behind a signed-out app. */
export async function forgetAccount(
  localData: LocalAccountData,
  sessionState: Saved<SessionState>,
): Promise<void> {
  try {
    await localData.erase();
  } finally {
    await sessionState.save({ session: undefined, expiredEmail: undefined });
  }
}
