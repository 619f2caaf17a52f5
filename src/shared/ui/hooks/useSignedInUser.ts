import type { User } from '@aplomb/core';
import { createContext, useContext } from 'react';

export const UserContext = createContext<User | undefined>(undefined);

export function useSignedInUser(): User {
  const user = useContext(UserContext);
  if (!user) {
    throw new Error('There is no user on the sign-in screens.');
  }
  return user;
}
