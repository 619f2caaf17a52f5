export interface SystemPermissions {
  /** Asks the user if the system still lets us, and says whether the camera may be used. */
  requestCamera(): Promise<'granted' | 'refused' | 'unavailable'>;
  openSettings(): Promise<void>;
}
