import type { Profile, SupportRequest, User } from '@aplomb/core';

export interface AccountGateway {
  readProfile(): Promise<User>;
  changeProfile(changes: Partial<Profile>): Promise<User>;
  deleteAccount(): Promise<void>;
  sendTicket(ticket: SupportRequest): Promise<void>;
}
