/** All that this phone holds for the signed-in account. */
export interface LocalAccountData {
  /** Sends what it can, and counts the changes that are still only here. */
  sendAndCountUnsent(): Promise<number>;
  /** Removes it all. A reply that arrives later is dropped. */
  erase(): Promise<void>;
}
