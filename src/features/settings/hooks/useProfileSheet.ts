import {
  profileSchema,
  type Profile,
  type User,
  type UserRole,
} from '@aplomb/core';
import { useState } from 'react';
import { changedFields } from '../../../shared/application/changedFields';
import {
  useCheckedForm,
  useService,
  type CheckedForm,
} from '../../../shared/ui';
import { SyncProfileUseCase } from '../application/SyncProfileUseCase';

interface ProfileSheetViewModel {
  form: CheckedForm<Profile, Profile>;
  role: UserRole;
  chooseRole: (role: UserRole) => void;
  save: () => void;
}

export function useProfileSheet(
  { displayName, role, company = '' }: User,
  onSaved: () => void,
): ProfileSheetViewModel {
  const syncProfile = useService(SyncProfileUseCase);
  const [opening] = useState<Profile>({ displayName, role, company });
  const form = useCheckedForm(profileSchema, opening);
  return {
    form,
    role: form.watch('role'),
    chooseRole: chosen => form.setValue('role', chosen, { shouldDirty: true }),
    save: form.submitWith(async profile => {
      await syncProfile.execute(changedFields(opening, profile));
      onSaved();
    }),
  };
}
