export interface AccountGateway {
  signOut(): Promise<void>;
}
