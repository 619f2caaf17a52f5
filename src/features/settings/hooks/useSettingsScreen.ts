import type { User } from '@aplomb/core';
import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import type { Preferences } from '../../../shared/application/state';
import { PREFERENCES } from '../../../shared/application/tokens';
import { useObserved, useService, useSignedInUser } from '../../../shared/ui';
import { SyncProfileUseCase } from '../application/SyncProfileUseCase';

type SheetName = 'profile' | 'language' | 'support' | 'legal' | 'deletion';

interface SettingsViewModel {
  user: User;
  preferences: Preferences;
  sheet?: SheetName;
  prefer: (changes: Partial<Preferences>) => void;
  openSheet: (sheet: SheetName) => void;
  closeSheet: () => void;
}

export function useSettingsScreen(): SettingsViewModel {
  const user = useSignedInUser();
  const savedPreferences = useService(PREFERENCES);
  const syncProfile = useService(SyncProfileUseCase);
  const preferences = useObserved(savedPreferences, saved => saved);
  const [sheet, setSheet] = useState<SheetName>();
  const saving = useMutation({
    mutationFn: (changes: Partial<Preferences>) =>
      savedPreferences.save(changes),
  });

  useFocusEffect(
    useCallback(() => {
      // Another device may have changed the profile. Offline, the last one known stays.
      syncProfile.execute().catch(() => {});
    }, [syncProfile]),
  );

  return {
    user,
    preferences,
    sheet,
    prefer: saving.mutate,
    openSheet: setSheet,
    closeSheet: () => setSheet(undefined),
  };
}
